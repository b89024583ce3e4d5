<resources>
    <string name="app_name">Meguri</string>
</resources>
