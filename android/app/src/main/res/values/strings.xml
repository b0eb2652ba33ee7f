<resources>
    <string name="app_name" translatable="false">Doorstep</string>
</resources>
