<resources>
    <string name="app_name">தினவரவு</string>
</resources>
