{% extends "common/email.html" %}
{% block content %}
<h1 style="margin: 0; font-size: 20px">{{ heading }}: {{ seal.code }}</h1>
<p>
  {{ seal.org.name }} sealed a cooler with {{ seal.bottle_codes|length }} bottle{{ seal.bottle_codes|pluralize }} for {{ seal.lab.name }}.
  {% if is_update %}This replaces the earlier notice of this cooler.{% endif %}
</p>
<p>
  Project: <strong>{{ seal.project.name }}</strong>
  {% if seal.project.client %}<br>Client: <strong>{{ seal.project.client }}</strong>{% endif %}
  {% if seal.project.po_number %}<br>PO number: <strong>{{ seal.project.po_number }}</strong>{% endif %}
  {% if deadline_text %}<br>Earliest hold time ends: <strong>{{ deadline_text }}</strong> ({{ deadline_analyses }}){% endif %}
</p>
{% for instruction in content.instructions %}
<p style="padding: 16px; border-radius: 16px; background: #f8e9f4">
  Turnaround: <strong>{% if instruction.turnaround_days %}{{ instruction.turnaround_days }} day{{ instruction.turnaround_days|pluralize }}{% else %}Standard{% endif %}</strong>
  <br>Instructions: {{ instruction.text|default:"None"|linebreaksbr }}
</p>
{% endfor %}
{% regroup content.bottles by sample_name as samples %}
<table cellpadding="6" style="width: 100%; border-collapse: collapse; font-size: 14px">
  {% for sample in samples %}
  <tr><th colspan="3" style="background: #e9ecf1; text-align: left">{{ sample.grouper }}</th></tr>
  {% for bottle in sample.list %}
  <tr style="border-bottom: 1px solid #e1e7ee; vertical-align: top">
    <td style="white-space: nowrap">{{ bottle.code }}</td>
    <td>{% if bottle.is_voided %}<strong>Voided, do not analyze</strong>{% else %}{{ bottle.analyses|join:", " }}{% endif %}</td>
    <td>{{ bottle.bottle_type }}{% if bottle.preservative %}, {{ bottle.preservative }}{% endif %}</td>
  </tr>
  {% endfor %}
  {% endfor %}
</table>
{% if content.unsynced_codes %}<p>Details will follow for: {{ content.unsynced_codes|join:", " }}</p>{% endif %}
<p>The attached CSV lists each bottle and analysis for your LIMS. Scan the seal in Vialtrail to receive the cooler.</p>
{% endblock %}
