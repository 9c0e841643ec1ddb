<resources>
    <string name="app_name">HamLogbook</string>
</resources>
