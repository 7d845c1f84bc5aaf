{% extends "recovery/step.html" %}
{% set tab = "unfreeze" %}
{% set STATE_LABELS = {"held": "Held for review", "queued": "Not sent", "submitted": "With the provider"} %}

{% block step %}
{% if customer.status != "frozen" %}
{{ elements.empty_state("shield", "This account isn’t frozen", "They can pay once they have reset their PIN in the app." if customer.pin_reset_required else "There is nothing to unfreeze.") }}
{% elif not paused_payments %}
{{ elements.empty_state("shield", "No payment is paused", "Unfreezing sends no money.") }}
{% else %}
<p class="muted">Ask the customer about each payment, and cancel any that they didn’t make.</p>
<div class="section-header"><h2>Paused payments</h2></div>
<table class="wrapping">
  <thead>
    <tr><th>Payment</th><th>State</th><th class="numeric">Amount</th><th>Requested</th></tr>
  </thead>
  <tbody>
    {% for payment in paused_payments %}
    {% set row = payment.transaction %}
    <tr>
      <td>{{ elements.transaction_link(row) }}<br />{{ row.type | label }} <span class="muted">{{ transactions.describe_counterparty(row) }}</span></td>
      <td>{{ elements.tag(STATE_LABELS[payment.state], "warning") }}</td>
      <td class="numeric"><strong>{{ row.amount | amount(row.asset_code) }}</strong></td>
      <td class="muted">{{ row.created_at | timestamp }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% if paused_payments | selectattr("state", "eq", "submitted") | list %}
{{ elements.banner("warning", "A payment that is with its provider can’t be cancelled. If the provider never received it, it can be cancelled once the account has been frozen for an hour or two; unfreezing sooner sends it.") }}
{% endif %}
{% endif %}
{% endblock %}

{% block form %}
{% if customer.status == "frozen" %}
{% call forms.decision_form(customer.id, context.build_url()) %}
{% for payment in paused_payments %}
{% set row = payment.transaction %}
{{ forms.choice_field("payment_" ~ row.id, row.amount | amount(row.asset_code) ~ ", " ~ row.reference, payment.allowed_decisions) }}
{% endfor %}
{{ forms.note_field() }}
{{ forms.action_buttons(unfreeze_customer="Unfreeze account") }}
{% endcall %}
{% endif %}
{% endblock %}
