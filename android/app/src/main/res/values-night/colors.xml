<resources>
    <color name="accent">#74CFA4</color>
    <color name="window_background">#101513</color>
</resources>
