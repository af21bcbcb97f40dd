<resources>
    <color name="background">#03052E</color>
    <color name="accent">#8CF7FF</color>
</resources>
