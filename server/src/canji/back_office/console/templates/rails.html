{% extends "layout.html" %}
{% set section = "assets" %}
{# By switch for a product, and otherwise by kind. #}
{% set PAUSE_EFFECTS = {
  "withdrawals": "customers can’t withdraw to a bank. Accepted withdrawals wait, with their money locked, and go out when you resume.",
  "funding": "customers can’t see their account number or get a USSD code. Money that arrives anyway is credited.",
  "loans": "customers can’t apply, and applications can’t be approved. Repayments carry on.",
  "bills": "customers can’t pay for this. Accepted payments wait, with their money locked, and go out when you resume.",
  "network": "customers can’t send on this network or see their address on it. Accepted sends wait and go out when you resume. Deposits are still credited.",
} %}

{% macro state_tag(switch) %}
{{ elements.tag("Paused", "warning") if switch in pause_times else elements.tag("Open", "success") }}
{% endmacro %}

{% block title %}Assets and rails{% endblock %}

{% block content %}
{% include "pause_tabs.html" %}
<table>
  <thead>
    <tr><th>Rail</th><th>Kind</th><th>In the app</th><th>Paused since</th></tr>
  </thead>
  <tbody>
    {% for switch_id, switch in switches.items() %}
    {% call lists.selectable_row(switch_id, selected_id, switch | label) %}
    <td>{{ kinds[switch] | label }}</td>
    <td>{{ state_tag(switch) }}</td>
    <td class="muted">{{ pause_times[switch] | timestamp(now) if switch in pause_times }}</td>
    {% endcall %}
    {% endfor %}
  </tbody>
</table>
{% endblock %}

{% block panel %}
{% set is_paused = selected in pause_times %}
{{ panel.summary(kinds[selected] | label, selected | label, "Paused for " ~ (now - pause_times[selected]) | duration if is_paused else "Open to customers") }}
<p class="muted">{{ "While it is paused," if is_paused else "If you pause it," }} {{ PAUSE_EFFECTS.get(selected) or PAUSE_EFFECTS[kinds[selected]] }}</p>
{{ forms.note_form(selected_id, resume_rail="Resume") if is_paused else forms.note_form(selected_id, style="danger", pause_rail="Pause") }}
{{ panel.decision_history(decisions) }}
{% endblock %}
