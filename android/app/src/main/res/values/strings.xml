<resources>
    <string name="app_name">Pitchwire</string>
</resources>
