<resources>
    <color name="bootsplash_background">#0d3d4a</color>
</resources>
