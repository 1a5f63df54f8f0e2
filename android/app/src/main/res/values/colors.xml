<resources>
    <color name="brand_green">#14573F</color>
    <color name="accent">#17694B</color>
    <color name="window_background">#F5F1E8</color>
</resources>
