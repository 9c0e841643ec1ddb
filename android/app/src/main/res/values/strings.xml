<resources>
    <string name="app_name">Ham Logbook</string>
</resources>
