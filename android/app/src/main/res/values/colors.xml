<!-- Mirrors LIGHT_COLORS in src/shared/theme/colors.ts. -->
<resources>
    <color name="background">#F4F6FA</color>
    <color name="header">#1B2F52</color>
    <color name="link">#1F4FA3</color>
</resources>
