{# The parts of the side panel. Import with context. #}
{% from "macros/elements.html" import account_tag, actor, customer_link, icon %}

{% macro summary(caption, headline, description) %}
<header class="summary">
  <p class="muted">{{ caption }}</p>
  <h2 class="{{ 'long' if headline | length > 18 }}">{{ headline }}</h2>
  <p class="muted">{{ description }}</p>
</header>
{% endmacro %}

{# One row of a <dl class="facts">. A row without a value is omitted. #}
{% macro fact(label, value) %}
{% if value is defined and value is not none %}<div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>{% endif %}
{% endmacro %}

{% macro customer_facts(customer) %}
{{ fact("Customer", customer_link(customer)) }}
{{ fact("Account", account_tag(customer) if customer.deleted_at or customer.status == "frozen") }}
{{ fact("Tier", customer.kyc_tier) }}
{{ fact("Customer since", customer.created_at | date) }}
{% endmacro %}

{% macro timeline_step(label, timestamp, tone="success") %}
<li>
  <span class="step {{ tone }}">{{ icon({"success": "checkmark", "warning": "clock", "danger": "close"}[tone]) }}</span>
  <strong>{{ label }}</strong>
  <span class="muted">{{ timestamp | timestamp(now) }}</span>
</li>
{% endmacro %}

{% macro attachment(upload) %}
<a class="attachment" href="{{ CONSOLE_PATH }}/uploads/{{ upload.id }}">
  {% if upload.content_type.startswith("image/") %}
  <img src="{{ CONSOLE_PATH }}/uploads/{{ upload.id }}" alt="Uploaded by the customer" />
  {% endif %}
  <span>{{ icon("attach") }} {{ upload.file_name }} · {{ upload.size_bytes | filesizeformat }}</span>
</a>
{% endmacro %}

{% macro decision_record(title, note, staff_name, timestamp) %}
<div class="outlined decision-record">
  <strong>{{ title }}</strong>
  {% if note %}<p>{{ note }}</p>{% endif %}
  <small>{{ staff_name }} · {{ timestamp | timestamp }}</small>
</div>
{% endmacro %}

{% macro decision_history(records) %}
{% for record in records %}
{{ decision_record(record.entry.action | label, record.entry.note, actor(record), record.entry.created_at) }}
{% endfor %}
{% endmacro %}
