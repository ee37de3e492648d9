<resources>
    <string name="app_name">Bukoor</string>
</resources>
