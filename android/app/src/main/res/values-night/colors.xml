<resources>
    <color name="accent">#4CD471</color>
    <color name="window_background">#0B1220</color>
</resources>
