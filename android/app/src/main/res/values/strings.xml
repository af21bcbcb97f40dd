<resources>
    <string name="app_name">Ninefold</string>
</resources>
