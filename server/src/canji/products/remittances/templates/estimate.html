{% if estimate -%}
{{ estimate.amount_usd | format_amount("USD") }} is about {{ estimate.amount_ngn | format_amount("NGN") }}
{%- else -%}
Today’s Naira rate isn’t available. You can still send dollars.
{%- endif %}
