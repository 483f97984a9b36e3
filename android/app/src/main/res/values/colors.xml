<resources>
    <color name="brand_navy">#183d72</color>
    <color name="brand_sky_blue">#1aaeff</color>
</resources>
