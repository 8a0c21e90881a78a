<resources>
    <string name="app_name">Longtail</string>
</resources>
