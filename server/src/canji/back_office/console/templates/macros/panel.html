{# The parts of the side panel. Import with context. #}
{% from "macros/elements.html" import account_tag, actor, customer_link, icon %}

{% macro summary(caption, headline, description, is_name=false) %}
<header class="summary">
  <p class="muted">{{ caption }}</p>
  <h2 class="{{ 'user-text' if is_name else 'long' if headline | length > 18 }}">{{ headline }}</h2>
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
  <span class="step {{ tone }}">{{ icon({"success": "checkmark", "warning": "clock-hands", "danger": "close"}[tone]) }}</span>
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

{% macro decision_record(title, note, staff_name, timestamp, subject=None) %}
<div class="outlined decision-record">
  <strong>{{ title }}</strong>
  {% if subject %}<p class="muted">{{ subject }}</p>{% endif %}
  {% if note %}<p>{{ note }}</p>{% endif %}
  <small>{{ staff_name }} · {{ timestamp | timestamp }}</small>
</div>
{% endmacro %}

{% macro decision_history(records) %}
{% for record in records %}
{% set entry = record.entry %}
{# The label of an approval step does not name the requested action, so its description is added. #}
{% set is_approval_step = entry.action in ("request_approval", "grant_approval", "decline_approval") %}
{{ decision_record(entry.action | label, entry.note, actor(record), entry.created_at, entry.subject_description if is_approval_step else None) }}
{% endfor %}
{% endmacro %}
