<resources>
    <string name="app_name">Sihadda</string>
    <string name="shared_file_failed">A file could not be added. Check your free space and share it again.</string>
    <string name="widget_today_name">Today</string>
    <string name="widget_today_description">Times of today’s hearings and tasks</string>
    <string name="widget_quick_actions_name">Quick actions</string>
    <string name="widget_quick_actions_description">Measure, take a GPS photo or scan in one tap</string>
</resources>
