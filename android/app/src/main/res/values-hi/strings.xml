<resources>
    <string name="app_name">सिहद्दा</string>
    <string name="shared_file_failed">एक फाइल नहीं जुड़ सकी। फोन में खाली जगह देखकर दोबारा भेजें।</string>
    <string name="widget_today_name">आज के काम</string>
    <string name="widget_today_description">आज की पेशियों और कामों का समय</string>
    <string name="widget_quick_actions_name">झटपट काम</string>
    <string name="widget_quick_actions_description">एक टैप में खेत नापें, GPS फोटो लें या स्कैन करें</string>
</resources>
