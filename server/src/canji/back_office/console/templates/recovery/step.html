{# One tab of the recovery page. It sets `tab`, and fills the blocks `step` and `form`. #}
{% extends "layout.html" %}
{% set section = "customers" %}

{% block title %}Account recovery{% endblock %}

{% block header_action %}
<a class="icon-link" href="{{ CONSOLE_PATH }}/customers/{{ customer.id }}">{{ elements.icon("arrow-back") }} Customer</a>
{% endblock %}

{% block content %}
<nav class="chips" aria-label="Steps">
  {{ lists.tab_link(None, "1. Secure", tab == "secure") }}
  {{ lists.tab_link("contacts", "2. Contacts", tab == "contacts") }}
  {{ lists.tab_link("unfreeze", "3. Unfreeze", tab == "unfreeze") }}
</nav>
{% block step required %}{% endblock %}
{% endblock %}

{% block panel %}
{% include "customer_facts.html" %}
{% if not customer.deleted_at %}{% block form required %}{% endblock %}{% endif %}
{{ panel.decision_history(decisions) }}
{% endblock %}
