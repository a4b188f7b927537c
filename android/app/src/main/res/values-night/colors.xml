<resources>
    <color name="accent">#8DB8EC</color>
    <color name="background">#131211</color>
</resources>
