<!-- Written by `npm run icons`. -->
<resources>
    <color name="page">#0e1518</color>
</resources>
