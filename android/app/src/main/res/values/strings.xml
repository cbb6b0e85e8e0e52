<resources>
    <string name="app_name">Headnote</string>
</resources>
