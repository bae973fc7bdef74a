<!-- Mirrors DARK_COLORS in src/shared/theme/colors.ts. -->
<resources>
    <color name="background">#0A0F16</color>
    <color name="header">#121D30</color>
    <color name="link">#93B9FF</color>
</resources>
