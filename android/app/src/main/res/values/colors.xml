<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#0A5796</color>
    <color name="logo_background">#0A2A43</color>
</resources>
