<resources>
    <color name="page">#FAF7F2</color>
    <color name="accent">#24548A</color>
    <color name="icon_background">#24548A</color>
</resources>
