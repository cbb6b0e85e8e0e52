<resources>
    <color name="page_background">#161311</color>
    <color name="accent">#E08B56</color>
</resources>
