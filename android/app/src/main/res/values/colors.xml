<!-- These repeat src/theme/palette.ts. -->
<resources>
    <color name="accent">#1D4F86</color>
    <color name="background">#FAF7F1</color>
    <color name="icon_background">#1D4F86</color>
</resources>
