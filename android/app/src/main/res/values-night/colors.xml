<resources>
    <color name="page">#14120F</color>
    <color name="accent">#9CC2F0</color>
</resources>
