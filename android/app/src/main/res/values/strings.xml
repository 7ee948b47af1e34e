<resources>
    <string name="app_name">Lodeline</string>
</resources>
