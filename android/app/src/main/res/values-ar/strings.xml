<resources>
    <string name="app_name">بُكور</string>
    <string name="ring_channel">منبّه الاستيقاظ</string>
    <string name="maintenance_channel">تحديث المنبّهات</string>
    <string name="maintenance_title">جارٍ تحديث منبّهاتك</string>
    <string name="widget_small_label">التالي</string>
    <string name="widget_small_description">ما التالي في يومك</string>
    <string name="widget_wide_label">خطة اليوم</string>
    <string name="widget_wide_description">منبّهك ونشاطك وصلاتك القادمة</string>
</resources>
