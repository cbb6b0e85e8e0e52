<resources>
    <color name="page_background">#FAF6F0</color>
    <color name="accent">#B05622</color>
</resources>
