<resources>
    <color name="background">#1B1815</color>
</resources>
