<resources>
    <string name="app_name">Sihadda</string>
</resources>
