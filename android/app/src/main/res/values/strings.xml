<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Banquet</string>
    <string name="title_activity_main">Banquet</string>
    <string name="package_name">com.conferencebanquet.app</string>
    <string name="custom_url_scheme">com.conferencebanquet.app</string>
</resources>
