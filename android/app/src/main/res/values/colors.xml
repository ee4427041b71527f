<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launch_background">#0f1e35</color>
    <color name="accent">#2563eb</color>
</resources>
