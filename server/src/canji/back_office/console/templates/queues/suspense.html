{% extends "queues/queue.html" %}
{% set empty_text = "Money that moved at a provider but couldn’t be posted to a wallet appears here." %}
{% set EXPLANATIONS = {
  "blacklisted_address": "Tether has blacklisted the deposit address, so this can’t be moved or sold. Record the refund once Tether has destroyed it. If Tether lifts the listing, record the refund and then pay it back.",
  "chargeback_shortfall": "PayPal took a payment back, and the customer’s dollars and Naira didn’t cover it. The account was frozen; unfreeze it once this is settled.",
  "success_after_reversal": "The provider paid this after we had returned the money to the wallet, so the customer has it twice.",
  "credit_after_deletion": "This arrived after the account was deleted. Record the refund first, then pay it back at the provider.",
  "unknown_customer": "The bank received this for a customer that doesn’t exist. Record the refund first, then pay it back at the bank.",
  "won_appeal": "PayPal returned this after an appeal. Pay it to the customer, then recover any debt that the chargeback left. Keep it only if that debt was written off.",
} %}

{% block title %}Suspense{% endblock %}

{% block columns %}<th>Customer</th><th>Reason</th><th>Owed to</th><th class="numeric">Amount</th>{% endblock %}

{% block row_title %}{{ elements.contact(item.customer) if item.customer else "Not a customer" }}{% endblock %}

{% block cells %}
<td>{{ elements.tag(item.row.reason | label, "warning") }}</td>
<td>{{ "Canji" if item.row.amount < 0 else "Customer" if item.customer else "Sender" }}</td>
<td class="numeric"><strong>{{ item.row.amount | abs | amount(item.row.asset_code) }}</strong></td>
{% endblock %}

{% block details %}
{% set item = selected.row %}
{{ panel.summary(item.reason | label, item.amount | abs | amount(item.asset_code), "owed by the customer" if item.amount < 0 else "owed to the customer" if selected.customer else "owed to the sender") }}
{% if selected.customer %}
<dl class="facts">
  {{ panel.customer_facts(selected.customer) }}
  {{ panel.fact("Available now", available_amount | amount(item.asset_code)) }}
</dl>
{% endif %}
<dl class="facts {{ 'outlined' if selected.customer }}">
  {{ panel.fact("Status", elements.status_tag(item.status)) }}
  {{ panel.fact(selected.transaction.type | label, elements.transaction_link(selected.transaction)) if selected.transaction }}
  {{ panel.fact("Sender", item.sender_name) }}
  {{ panel.fact("Provider’s reference", item.bank_deposit_id) }}
  {{ panel.fact("Posted", item.created_at | timestamp) }}
</dl>
{% if item.status == "open" %}
<p class="muted">{{ EXPLANATIONS[item.reason] }}</p>
{% if item.amount < 0 %}
{{ forms.note_form(item.id, write_off_suspense="Write off", recover_suspense="Recover") }}
{% elif item.reason == "won_appeal" %}
{{ forms.note_form(item.id, forfeit_suspense="Keep", refund_suspense="Pay to wallet") }}
{% elif item.reason == "blacklisted_address" %}
{{ forms.note_form(item.id, refund_suspense="Record refund") }}
{% else %}
{{ forms.note_form(item.id, forfeit_suspense="Unclaimed", refund_suspense="Record refund") }}
{% endif %}
{% endif %}
{% endblock %}
