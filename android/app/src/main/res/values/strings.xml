<resources>
    <string name="app_name">Plomada</string>
</resources>
