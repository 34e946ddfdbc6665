{% extends "common/email.html" %}
{% block content %}
<p>{{ holder_name }} is handing you the cooler with seal {{ seal_code }}. Enter this code on their phone, then scan the seal and enter your PIN.</p>
<p style="padding: 16px; border-radius: 16px; background: #f8e9f4; font: 700 32px monospace; letter-spacing: 6px; text-align: center">{{ code }}</p>
<p style="color: #54617d">It works once, for this hand-over only, and expires in 10 minutes. If you are not taking this cooler, ignore this email.</p>
{% endblock %}
