<resources>
    <string name="app_name">FracTally</string>
</resources>
