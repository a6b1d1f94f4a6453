<!-- Values from src/theme/tokens.ts. -->
<resources>
    <color name="primary">#1344FF</color>
    <color name="page">#F1F3F5</color>
    <color name="on_primary">#FFFFFF</color>
    <color name="on_primary_muted">#E3E9FF</color>
    <color name="night_start">#141A33</color>
    <color name="night_end">#2A3775</color>
</resources>
