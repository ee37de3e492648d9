<resources>
    <string name="app_name">Bukoor</string>
    <string name="ring_channel">Wake-up alarm</string>
    <string name="maintenance_channel">Alarm updates</string>
    <string name="maintenance_title">Updating your alarms</string>
    <string name="widget_small_label">Up next</string>
    <string name="widget_small_description">What’s next in your day</string>
    <string name="widget_wide_label">Today’s plan</string>
    <string name="widget_wide_description">Your next alarm, activity and prayer</string>
</resources>
