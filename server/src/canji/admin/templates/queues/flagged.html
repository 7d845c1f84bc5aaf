{% extends "queues/queue.html" %}
{% set empty_text = "Payments that the risk rules hold appear here, with their money locked until you decide." %}
{# The customer's column that holds the time of each reason's change. #}
{% set CHANGE_COLUMNS = {"recent_pin_reset": "pin_reset_at", "recent_email_change": "email_changed_at"} %}

{% block title %}Flagged transactions{% endblock %}

{% block columns %}<th>Customer</th><th>Type</th><th>Reason</th><th class="numeric">Amount</th>{% endblock %}

{% block cells %}
<td>{{ item.transaction.type | label }}</td>
{% set changed_at = item.customer[CHANGE_COLUMNS[item.row.reason]] if tab.is_waiting and item.row.reason in CHANGE_COLUMNS %}
<td>{{ elements.tag(item.row.reason | label ~ (" " ~ (now - changed_at) | duration ~ " ago" if changed_at), "warning") }}</td>
<td class="numeric"><strong>{{ item.transaction.amount | amount(item.transaction.asset_code) }}</strong></td>
{% endblock %}

{% block details %}
{% set hold, customer = selected.row, selected.customer %}
{{ transactions.transaction_summary(selected.transaction) }}
<dl class="facts">
  {{ panel.customer_facts(customer) }}
  {{ panel.fact("Account name matches", ("Yes" if is_own_account else "No") if is_own_account is not none) }}
  {{ panel.fact("Earlier payments to it", earlier_payment_count) }}
</dl>
{% call transactions.transaction_timeline(selected.transaction, events) %}
{% if hold.reason in CHANGE_COLUMNS %}
{{ panel.timeline_step(hold.reason | label, customer[CHANGE_COLUMNS[hold.reason]]) }}
{% endif %}
{% endcall %}
{% if hold.status == "waiting" %}
{{ forms.note_form(hold.id, reject_transaction="Reject", release_transaction="Release") }}
{% endif %}
{% endblock %}
