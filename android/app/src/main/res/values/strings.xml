<resources>
    <string name="app_name">Fivestack</string>
</resources>
