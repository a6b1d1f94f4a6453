<resources>
    <color name="primary">#2B57FF</color>
    <color name="page">#0D1015</color>
</resources>
