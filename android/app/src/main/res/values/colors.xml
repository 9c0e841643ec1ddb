<!-- Written by `npm run icons`. -->
<resources>
    <color name="icon_background">#0a4d66</color>
    <color name="page">#fafcfd</color>
</resources>
