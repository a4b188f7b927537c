<resources>
    <string name="app_name">ناقوس</string>
</resources>
