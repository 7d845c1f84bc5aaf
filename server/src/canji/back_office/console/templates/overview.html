{% extends "layout.html" %}
{% import "macros/treasury.html" as treasury with context %}
{% set section = "" %}

{% block title %}Overview{% endblock %}

{% block header_action %}<p class="muted">{{ now | timestamp }} in Lagos</p>{% endblock %}

{% block content %}
{{ treasury.verdict_banners(verdict) }}
<div class="tiles">
  {% for name, backlog in backlogs.items() %}
  <a class="tile {{ 'highlighted' if backlog.total_count }}" href="{{ CONSOLE_PATH }}/{{ name }}">
    <span class="tile-label">{{ elements.icon(SECTIONS[name].icon_name) }} {{ SECTIONS[name].label }}</span>
    <span class="tile-value">{{ elements.count(backlog.total_count) }}</span>
    <span class="muted">
      {{ "Longest wait " ~ (now - backlog.oldest_timestamp) | duration if backlog.total_count else "Nothing is waiting" }}
    </span>
  </a>
  {% endfor %}
  {% if context.can_open("reconciliation") %}
  {% set ledger_state, ledger_tone = ("Unchecked", "warning") if not report else ("Unbalanced", "danger") if report.violation_count else ("Balanced", "") %}
  <a class="tile {{ ledger_tone }}" href="{{ CONSOLE_PATH }}/reconciliation">
    <span class="tile-label">{{ elements.icon("book") }} Ledger</span>
    <span class="tile-value">{{ ledger_state }}</span>
    <span class="{{ 'muted' if not ledger_tone }}">{{ "Checked " ~ (now - report.created_at) | duration ~ " ago" if report else "No report yet" }}</span>
  </a>
  {% endif %}
</div>

{% if context.can_open("audit-log") %}
<div class="section-header">
  <h2>Recent decisions</h2>
  <a href="{{ CONSOLE_PATH }}/audit-log">See all</a>
</div>
{% if records %}
{{ lists.audit_table(records) }}
{% else %}
{{ elements.empty_state("file-text", "No decisions yet", "Open a queue and start with the item that has waited longest.") }}
{% endif %}
{% endif %}
{% endblock %}
