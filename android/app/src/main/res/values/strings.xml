<resources>
    <string name="app_name">Temquadra</string>
</resources>
