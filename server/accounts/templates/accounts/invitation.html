{% extends "common/email.html" %}
{% block content %}
<p>{{ invitation.invited_by.display_name }} invited you to <strong>{{ invitation.org.name }}</strong>.</p>
<p>Open the Vialtrail app and sign in with <strong>{{ invitation.email }}</strong> to accept.</p>
{% endblock %}
