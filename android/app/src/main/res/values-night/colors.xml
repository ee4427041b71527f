<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#8fb0ff</color>
</resources>
