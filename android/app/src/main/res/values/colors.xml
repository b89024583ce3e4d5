<resources>
    <!-- As in frontend/src/shared/theme. -->
    <color name="page">#1A1A2E</color>
    <color name="accent">#E94560</color>
</resources>
