{% extends "layout.html" %}
{% set section = "assets" %}

{% macro state_tag(asset) %}
{% if asset.code in disabled_codes %}
{{ elements.tag("Off in settings", "neutral") }}
{% else %}
{{ elements.tag("Enabled", "success") if asset.enabled else elements.tag("Paused", "warning") }}
{% endif %}
{% endmacro %}

{% block title %}Assets{% endblock %}

{% block content %}
<table>
  <thead>
    <tr><th>Asset</th><th>Code</th><th>Kind</th><th>Network</th><th class="numeric">Decimals</th><th>In the app</th></tr>
  </thead>
  <tbody>
    {% for asset in assets %}
    {% call lists.selectable_row(asset.id, selected.id, ASSETS[asset.code].name) %}
    <td class="muted">{{ asset.code }}</td>
    <td>{{ asset.kind | label }}</td>
    <td>{{ asset.network | label if asset.network }}</td>
    <td class="numeric">{{ asset.decimals }}</td>
    <td>{{ state_tag(asset) }}</td>
    {% endcall %}
    {% endfor %}
  </tbody>
</table>
{% endblock %}

{% block panel %}
{% set definition = ASSETS[selected.code] %}
{{ panel.summary(selected.code, definition.name, selected.network | label ~ " network" if selected.network else "Fiat currency") }}
<dl class="facts">
  {{ panel.fact("In the app", state_tag(selected)) }}
  {% if selected.network %}
  {{ panel.fact("Minimum send", definition.minimum_send | amount(selected.code)) }}
  {{ panel.fact("Deposits wait for", definition.deposit_confirmations ~ " confirmations" if definition.deposit_confirmations else "A finalized block") }}
  {% endif %}
</dl>
{% if selected.code in disabled_codes %}
<p class="muted">The server’s DISABLED_ASSETS setting lists this asset, so it can’t be enabled here.</p>
{% else %}
<p class="muted">
  {% if selected.network %}
  While it is paused, customers can’t trade, send or transfer it, or see their deposit address. Deposits and sends already under way still finish.
  {% else %}
  While it is paused, customers can’t trade it or transfer it to each other. Funding, withdrawals, bills, investments and loans carry on.
  {% endif %}
</p>
{{ forms.note_form(selected.id, pause_asset="Pause " ~ definition.name) if selected.enabled else forms.note_form(selected.id, resume_asset="Resume " ~ definition.name) }}
{% endif %}
{{ panel.decision_history(decisions) }}
{% endblock %}
