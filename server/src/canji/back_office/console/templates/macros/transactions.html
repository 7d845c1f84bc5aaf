{# Import with context. #}
{% from "macros/panel.html" import summary, timeline_step with context %}

{% set STEP_LABELS = {"held": "Held for review", "submitted": "Sent to provider"} %}

{% macro describe_counterparty(transaction) %}
{% set details = transaction.details %}
{% if details.kind == "withdrawal" %}
to {{ details.account_name }} · {{ details.bank_name }} ··{{ details.account_number[-4:] }}
{% elif details.kind == "bill" %}
to {{ details.provider_name }} · {{ details.customer_ref }}
{% elif details.kind == "chain" %}
{{ "at" if transaction.is_credit else "to" }} <span class="address">{{ details.address }}</span> on {{ details.network | label }}
{% elif details.kind == "trade" %}
for {{ transaction.to_amount | amount(transaction.to_asset_code) }}
{% elif details.kind == "investment" %}
{{ details.plan_name }} plan
{% elif details.kind == "adjustment" %}
{{ details.reason | label }}
{% elif transaction.counterparty %}
{{ "from" if transaction.is_credit else "to" }} {{ transaction.counterparty }}
{% endif %}
{% endmacro %}

{% macro transaction_summary(transaction) %}
{{ summary(transaction.reference, transaction.amount | amount(transaction.asset_code), describe_counterparty(transaction)) }}
{% endmacro %}

{# A caller gives the steps that came before the transaction. #}
{% macro transaction_timeline(transaction, events) %}
<ol class="outlined timeline">
  {{ caller() if caller is defined }}
  {% for event in events %}
  {% if event.step == "created" %}
  {{ timeline_step(transaction.type | label ~ (" started" if transaction.is_credit else " requested"), event.created_at) }}
  {% elif event.step in ("rejected", "failed", "reversed") %}
  {{ timeline_step(event.step | label, event.created_at, "danger") }}
  {% else %}
  {% set is_current = loop.last and transaction.status == "pending" %}
  {{ timeline_step(STEP_LABELS.get(event.step, event.step | label), event.created_at, "warning" if is_current else "success") }}
  {% endif %}
  {% endfor %}
</ol>
{% endmacro %}
