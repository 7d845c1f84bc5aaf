{% macro icon(name) %}{% include "icons/" ~ name ~ ".svg" %}{% endmacro %}

{% macro count(value) %}{{ value if value <= MAX_EXACT_COUNT else MAX_EXACT_COUNT ~ "+" }}{% endmacro %}

{% macro tag(text, tone) %}<span class="tag {{ tone }}">{{ text }}</span>{% endmacro %}

{% macro status_tag(status) %}{{ tag(status | label, status | tone) }}{% endmacro %}

{% macro account_tag(customer) %}{{ status_tag("deleted" if customer.deleted_at else customer.status) }}{% endmacro %}

{% macro contact(customer) %}{{ customer.email or customer.phone | phone }}{% endmacro %}

{% macro actor(record) %}{{ record.staff_member.name if record.staff_member else "Command line" }}{% endmacro %}

{% macro customer_link(customer) %}
<a class="truncated" href="{{ CONSOLE_PATH }}/customers/{{ customer.id }}" title="{{ contact(customer) }}">{{ contact(customer) }}</a>
{% endmacro %}

{% macro transaction_link(transaction) %}
<a href="{{ CONSOLE_PATH }}/customers/{{ transaction.user_id }}?selected={{ transaction.id }}">{{ transaction.reference }}</a>
{% endmacro %}

{% macro banner(tone, text) %}
<p class="banner {{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
  {{ icon("checkmark-circle-2" if tone == "success" else "alert-circle") }} {{ text }}
</p>
{% endmacro %}

{% macro empty_state(icon_name, heading, text) %}
<div class="empty-state">
  <span class="empty-state-icon">{{ icon(icon_name) }}</span>
  <h2>{{ heading }}</h2>
  <p class="muted">{{ text }}</p>
  {{ caller() if caller is defined }}
</div>
{% endmacro %}
