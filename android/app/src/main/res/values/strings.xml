<resources>
    <string name="app_name">Dinavaravu</string>
</resources>
