{% extends "layout.html" %}
{% import "macros/treasury.html" as treasury with context %}
{% set section = "treasury" %}

{% block title %}Treasury{% endblock %}

{% block header_action %}
<div class="header-controls">
  <p class="muted">{{ "Balances read " ~ (now - verdict.read_at) | duration ~ " ago" if verdict.read_at else "Balances not read yet" }}</p>
  {% if context.can_submit("record_movement") %}
  <a class="button primary" href="{{ CONSOLE_PATH }}/treasury/movements">Record a movement</a>
  {% endif %}
</div>
{% endblock %}

{% block content %}
{{ treasury.verdict_banners(verdict) }}
{% include "treasury/network_warnings.html" %}
{% include "treasury/figures.html" %}
{% include "treasury/assets.html" %}
{% if network_health %}{% include "treasury/networks.html" %}{% endif %}
{% include "treasury/providers.html" %}
{% include "treasury/books.html" %}
{% endblock %}
