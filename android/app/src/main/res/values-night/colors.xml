<resources>
    <color name="background">#0F172A</color>
    <color name="primary">#10B981</color>
</resources>
