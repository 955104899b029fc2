<resources>
    <color name="app_background">#0C112E</color>
    <color name="app_primary">#B0C6FF</color>
</resources>
