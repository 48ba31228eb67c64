<resources>
    <color name="accent_text">#FFD633</color>
    <color name="window_background">#0A0A0B</color>
</resources>
