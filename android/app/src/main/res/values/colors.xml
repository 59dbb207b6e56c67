<resources>
    <color name="accent">#FB8C45</color>
    <color name="background">#F6F0E6</color>
</resources>
