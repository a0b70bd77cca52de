<resources>
    <string name="activity_channel_name">Actividad de las obras</string>
    <string name="activity_channel_description">Presupuestos, pagos, partes de obra y mensajes</string>
</resources>
