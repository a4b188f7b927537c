<resources>
    <string name="app_name">Naqous</string>
</resources>
