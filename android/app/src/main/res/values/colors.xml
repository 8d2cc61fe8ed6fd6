<resources>
    <color name="brand">#FF7B00</color>
    <color name="brand_text">#A84700</color>
    <color name="surface">#FFFFFF</color>
    <color name="text">#1A1A1A</color>
</resources>
