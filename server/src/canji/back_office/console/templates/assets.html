{% extends "layout.html" %}
{% set section = "assets" %}

{% macro state_tag(asset) %}
{% if asset.code in disabled_codes %}
{{ elements.tag("Off in settings", "neutral") }}
{% elif asset.shortfall_paused_at %}
{{ elements.tag("Paused for a shortfall", "danger") }}
{% else %}
{{ elements.tag("Enabled", "success") if asset.enabled else elements.tag("Paused", "warning") }}
{% endif %}
{% endmacro %}

{% block title %}Assets and rails{% endblock %}

{% block content %}
{% include "pause_tabs.html" %}
<table>
  <thead>
    <tr><th>Asset</th><th>Code</th><th>Network</th><th class="numeric">Decimals</th><th>In the app</th></tr>
  </thead>
  <tbody>
    {% for asset in assets %}
    {% call lists.selectable_row(asset.id, selected.id, ASSETS[asset.code].name) %}
    <td class="muted">{{ asset.code }}</td>
    <td>{{ asset_networks | selectattr("asset_code", "eq", asset.code) | map(attribute="network") | map("label") | join(", ") }}</td>
    <td class="numeric">{{ asset.decimals }}</td>
    <td>{{ state_tag(asset) }}</td>
    {% endcall %}
    {% endfor %}
  </tbody>
</table>
{% endblock %}

{% block panel %}
{% set definition = ASSETS[selected.code] %}
{{ panel.summary(selected.code, definition.name, "Coin" if selected.network else "Fiat currency") }}
<dl class="facts">
  {{ panel.fact("In the app", state_tag(selected)) }}
  {% for item in asset_networks if item.asset_code == selected.code %}
  {{ panel.fact("Network", item.network | label) }}
  {{ panel.fact("Minimum send", item.minimum_send | amount(selected.code)) }}
  {{ panel.fact("Deposits wait for", item.deposit_confirmations ~ " confirmations" if item.deposit_confirmations else "A finalized block") }}
  {% endfor %}
</dl>
{% if selected.shortfall_paused_at %}
{{ elements.banner("danger", "Paused since " ~ selected.shortfall_paused_at | timestamp(now) ~ ", because a provider held less than the ledger says.") }}
<p class="muted">Customers can’t trade, transfer, invest or pay it out, and accepted payments wait. Find the cause first: if the shortfall remains, it pauses again.</p>
{{ forms.note_form(selected.id, resolve_shortfall="Mark as resolved") }}
{% elif selected.code in disabled_codes %}
<p class="muted">The server’s DISABLED_ASSETS setting lists this asset, so it can’t be enabled here.</p>
{% else %}
<p class="muted">
  {{ "If you pause it," if selected.enabled else "While it is paused," }}
  {% if selected.network %}
  customers can’t trade, send or transfer it, or see their deposit address. Deposits and accepted sends still finish; to hold the sends, pause the network under Rails.
  {% else %}
  customers can’t trade it or transfer it to each other. Investments carry on, and so do funding, withdrawals, bills and loans unless you pause them under Rails.
  {% endif %}
</p>
{{ forms.note_form(selected.id, style="danger", pause_asset="Pause " ~ definition.name) if selected.enabled else forms.note_form(selected.id, resume_asset="Resume " ~ definition.name) }}
{% endif %}
{{ panel.decision_history(decisions) }}
{% endblock %}
