{% extends "queues/queue.html" %}
{% set empty_text = "When a sender disputes a PayPal payment, it waits here until PayPal decides." %}

{% block title %}PayPal disputes{% endblock %}

{% block header_action %}{{ lists.search_form("Customer or dispute id") }}{% endblock %}

{% block columns %}<th>Customer</th><th>Reason</th><th class="numeric">Amount</th>{% if tab.is_waiting %}<th>Respond by</th>{% endif %}{% endblock %}

{% block row_title %}{{ elements.contact(item.customer) if item.customer else "Unmatched payment" }}{% endblock %}

{% block cells %}
<td>{{ elements.tag(item.row.reason | label, "warning") }}</td>
<td class="numeric"><strong>{{ item.row.amount | paypal_amount(item.row.currency) }}</strong></td>
{% if tab.is_waiting %}<td>{{ item.row.response_due_at | date if item.row.response_due_at else "Not asked" }}</td>{% endif %}
{% endblock %}

{% block details %}
{% set dispute = selected.row %}
{% set is_open = dispute.status == "open" %}
{{ panel.summary(dispute.paypal_ref, dispute.amount | paypal_amount(dispute.currency), "disputed by " ~ transfer.sender_name) }}
{% if selected.customer %}
<dl class="facts">{{ panel.customer_facts(selected.customer) }}</dl>
{% endif %}
<dl class="facts {{ 'outlined' if selected.customer }}">
  {{ panel.fact("Status", elements.status_tag(dispute.status)) }}
  {{ panel.fact("Reason", dispute.reason | label) }}
  {{ panel.fact("Respond by", dispute.response_due_at | timestamp if is_open and dispute.response_due_at) }}
  <div><dt>Payment</dt><dd><a href="{{ CONSOLE_PATH }}/remittances?selected={{ transfer.id }}">{{ transfer.paypal_ref }}</a></dd></div>
  {{ panel.fact("Payment’s status", elements.status_tag(transfer.status)) }}
  {{ panel.fact("Returned to sender", transfer.refunded_amount | paypal_amount(transfer.currency) if transfer.refunded_amount) }}
  {{ panel.fact("Fees that we paid", dispute.fee_usd | amount("USD") if dispute.fee_usd) }}
</dl>
{% if is_open and transfer.status == "credited" %}
{{ elements.banner("warning", "The customer already has this money. If it looks like fraud, freeze their account before they spend it.") }}
{% endif %}
{% if is_open %}
<p class="muted">Answer it in PayPal’s Resolution Center. It leaves this queue when PayPal decides.</p>
{% endif %}
{% endblock %}
