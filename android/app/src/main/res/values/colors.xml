<resources>
    <color name="accent">#1B7A38</color>
    <color name="icon_background">#1B7A38</color>
    <color name="window_background">#DFEEFD</color>
</resources>
