{% extends "queues/queue.html" %}
{% from "macros/customer_confirmation.html" import customer_confirmation with context %}
{% set empty_text = "PayPal payments that name no customer, or are held against chargebacks, wait here for you." %}

{% block title %}Remittances{% endblock %}

{% block header_action %}{{ lists.search_form("Customer or PayPal id") }}{% endblock %}

{% block columns %}<th>Sender</th><th>Customer</th><th class="numeric">Amount</th>{% endblock %}

{% block row_title %}{{ item.row.sender_name }}{% endblock %}

{% block cells %}
<td class="fill">{{ elements.contact(item.customer) if item.customer else elements.tag("Unknown reference" if item.row.custom_id else "No reference", "warning") }}</td>
<td class="numeric">
  {{ elements.tag("Under review", "danger") if item.row.is_under_review and item.row.status == "received" }}
  <strong>{{ item.row.gross_amount | paypal_amount(item.row.currency) }}</strong>
</td>
{% endblock %}

{% block details %}
{% set transfer = selected.row %}
{{ panel.summary("PayPal " ~ transfer.paypal_ref, transfer.gross_amount | paypal_amount(transfer.currency), "from " ~ transfer.sender_name) }}
{% if selected.customer %}
<dl class="facts">{{ panel.customer_facts(selected.customer) }}</dl>
{% endif %}
<dl class="facts {{ 'outlined' if selected.customer }}">
  {{ panel.fact("Status", elements.tag((transfer.pending_reason or transfer.status) | label, transfer.status | tone)) }}
  {{ panel.fact("Sender’s reference", transfer.custom_id) }}
  {{ panel.fact("Arrived", transfer.created_at | timestamp) }}
  {% if transfer.usd_amount is not none %}
  {{ panel.fact("PayPal’s fee", transfer.paypal_fee | amount("USD")) }}
  {{ panel.fact("After the fee", transfer.usd_amount | amount("USD")) }}
  {% endif %}
  {{ panel.fact("Returned to sender", transfer.refunded_amount | paypal_amount(transfer.currency) if transfer.refunded_amount) }}
  {{ panel.fact("Held until", transfer.held_until | timestamp if transfer.held_until and not transfer.is_under_review) }}
  {% for dispute in disputes %}
  <div><dt>Dispute</dt><dd><a href="{{ CONSOLE_PATH }}/disputes?tab={{ dispute.status }}&amp;selected={{ dispute.id }}">{{ dispute.paypal_ref }}</a> {{ elements.status_tag(dispute.status) }}</dd></div>
  {% endfor %}
</dl>
{% if transfer.status == "pending" and transfer.currency != "USD" %}
{{ elements.banner("warning", "Only dollars can be credited. Refund this payment in PayPal.") }}
{% endif %}
{% if transfer.is_release_blocked and transfer.status in ("pending", "received") %}
{{ elements.banner("warning", "PayPal is reviewing this payment, so nobody can credit it yet.") }}
{% elif transfer.pending_reason == "unmatched" %}
{{ customer_confirmation(transfer.id, "match_remittance", candidate, "They get this payment, and that can’t be undone.") }}
{% if not candidate %}<p class="muted">If nobody claims it, refund it in PayPal. It then leaves this queue.</p>{% endif %}
{% elif transfer.status == "received" %}
{% if transfer.is_under_review %}
{{ elements.banner("warning", "We didn’t win the dispute, so this hold won’t end by itself. Release it only if PayPal shows that we keep " ~ transfer.remaining_amount | amount("USD") ~ ".") }}
{% endif %}
{{ forms.note_form(transfer.id, release_remittance="Release now") }}
{% endif %}
{% endblock %}
