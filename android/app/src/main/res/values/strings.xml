<resources>
    <string name="app_name" translatable="false">Plomada</string>
    <string name="activity_channel_name">Project activity</string>
    <string name="activity_channel_description">Budgets, payments, progress reports and messages</string>
</resources>
