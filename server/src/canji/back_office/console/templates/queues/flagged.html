{% extends "queues/queue.html" %}
{% set empty_text = "Payments that the risk rules hold appear here, with their money locked until you decide." %}
{# The customer's column that holds the time of each reason's change. #}
{% set CHANGE_COLUMNS = {"recent_pin_reset": "pin_reset_at", "recent_email_change": "email_changed_at", "recent_phone_change": "phone_changed_at"} %}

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
{# A restore replaces the reason of an earlier hold, so it shows every change. #}
{% for reason, column in CHANGE_COLUMNS.items() if customer[column] and hold.reason in (reason, "restored_backup") %}
{{ panel.timeline_step(reason | label, customer[column]) }}
{% endfor %}
{% endcall %}
{% if hold.status == "waiting" and hold.reason in ("restored_backup", "unknown_outcome") %}
{% if hold.reason == "restored_backup" %}
<p class="muted">A backup was restored. Find this reference in the “Send signed” log lines. Release or reject it only if the network has none of their hashes.</p>
{% else %}
<p class="muted">The node can’t show whether this was paid. Find it, or what replaced it, in a block explorer. Release only asks the node again.</p>
{% endif %}
{% if selected.transaction.external_ref %}
<p class="muted">Signed as <span class="address">{{ selected.transaction.external_ref }}</span>{% if explorer_url %} · <a href="{{ explorer_url }}" target="_blank" rel="noreferrer">Open in the explorer</a>{% endif %}</p>
{% endif %}
{% call forms.decision_form(hold.id) %}
{% call(attributes) forms.field("transaction_hash", "Hash that paid or replaced it" if selected.transaction.external_ref else "Hash that paid it") %}
<input {{ attributes }} value="{{ context.form.get('transaction_hash', '') }}" autocomplete="off" />
{% endcall %}
{{ forms.note_field() }}
{{ forms.action_buttons(record_restored_payment="Record as paid") }}
{% if selected.transaction.external_ref %}
{{ forms.action_buttons(style="", record_send_conflict="Send again", release_transaction="Release") }}
{% else %}
{{ forms.action_buttons(style="", reject_transaction="Reject", release_transaction="Release") }}
{% endif %}
{% endcall %}
{% elif hold.status == "waiting" %}
{{ forms.note_form(hold.id, reject_transaction="Reject", release_transaction="Release") }}
{% endif %}
{% endblock %}
