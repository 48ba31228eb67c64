<resources>
    <color name="accent_text">#6B5300</color>
    <color name="bootsplash_background">#FFCC00</color>
    <color name="ic_launcher_background">#FFCC00</color>
    <color name="window_background">#FFFFFF</color>
</resources>
