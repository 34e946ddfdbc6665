{% extends "common/email.html" %}
{% block content %}
<p>Enter this code in the app:</p>
<p style="padding: 16px; border-radius: 16px; background: #f8e9f4; font: 700 32px monospace; letter-spacing: 6px; text-align: center">{{ code }}</p>
<p style="color: #54617d">It works once and expires in 10 minutes. If you did not ask for it, ignore this email.</p>
{% endblock %}
