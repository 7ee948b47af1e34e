<resources>
    <color name="background">#0B1822</color>
    <color name="primary">#7CC4F5</color>
</resources>
