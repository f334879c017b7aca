<resources>
    <color name="background">#F1F5F9</color>
    <color name="primary">#047857</color>
    <color name="logo_background">#10B981</color>
</resources>
