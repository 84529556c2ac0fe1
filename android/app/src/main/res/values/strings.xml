<resources>
    <string name="app_name">Sermon Notes</string>
</resources>
