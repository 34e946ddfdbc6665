<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px; background: #f4f4f4; color: #030e25; font: 16px/1.5 'Plus Jakarta Sans', Helvetica, Arial, sans-serif">
    <div style="max-width: 600px; margin: 0 auto; padding: 28px; border-radius: 24px; background: #ffffff">
      <p style="margin: 0 0 20px; color: #980775; font-size: 22px; font-weight: 800">Vialtrail</p>
      {% block content %}{% endblock %}
    </div>
  </body>
</html>
