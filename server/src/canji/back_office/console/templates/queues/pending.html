{% extends "queues/queue.html" %}
{% set empty_text = "A withdrawal, send or bill appears here when it is still pending after " ~ queue.minimum_age | duration ~ "." %}

{% block title %}Long pending{% endblock %}

{% block columns %}<th>Customer</th><th>Type</th><th>Reference</th><th class="numeric">Amount</th>{% endblock %}

{% block cells %}
<td>{{ item.transaction.type | label }}</td>
<td class="muted">{{ item.transaction.reference }}</td>
<td class="numeric"><strong>{{ item.transaction.amount | amount(item.transaction.asset_code) }}</strong></td>
{% endblock %}

{% block details %}
{% set operation = selected.row %}
{{ transactions.transaction_summary(selected.transaction) }}
<dl class="facts">
  {{ panel.customer_facts(selected.customer) }}
  {{ panel.fact("Provider’s reference", selected.transaction.external_ref) }}
  {{ panel.fact("Calls to the provider", operation.attempt_count) }}
  {{ panel.fact("Next check", operation.due_at | timestamp(now) if operation.state == "submitted") }}
</dl>
{{ transactions.transaction_timeline(selected.transaction, events) }}
{% if operation.state == "submitted" %}
<p class="muted">The provider may have paid this, so only its answer can complete or reverse it. Chase it with the reference.</p>
{{ forms.note_form(operation.id, requery_operation="Ask the provider now") }}
{% elif operation.state == "queued" %}
<p class="muted">This hasn’t been sent, and won’t be while the account is frozen or its rail or asset is paused. Rejecting it returns the money to the wallet.</p>
{{ forms.note_form(operation.id, style="danger", reject_transaction="Reject") }}
{% endif %}
{% endblock %}
