<resources>
    <string name="app_name">Headnote</string>
    <string name="share_action">Read in Headnote</string>
</resources>
