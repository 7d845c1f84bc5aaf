{% extends "layout.html" %}
{% import "macros/treasury.html" as treasury with context %}
{% set section = "treasury" %}
{% set holding, reading = status.holding, status.reading %}
{% set code = holding.asset_code %}

{% block title %}{{ holding | provider_label }} · {{ code }}{% endblock %}

{% block header_action %}
<a class="icon-link" href="{{ CONSOLE_PATH }}/treasury">{{ elements.icon("arrow-back") }} Treasury</a>
{% endblock %}

{% block content %}
<h2>{{ "Entries since the last match" if reading.matched_at else "All entries" }}</h2>
{% if page.items %}
<table>
  <thead><tr><th>Time</th><th>For</th><th>Reference</th><th class="numeric">Change</th></tr></thead>
  <tbody>
    {% for item in page.items %}
    <tr>
      <td>{{ item.entry.created_at | timestamp(now) }}</td>
      <td><strong>{{ (item.transaction.type if item.transaction and item.counter_account in ("available", "locked") else item.counter_account) | label }}</strong></td>
      <td class="fill">
        {% if item.transaction %}
        {{ elements.transaction_link(item.transaction) }}
        <small class="truncated" title="{{ item.transaction.external_ref or '' }}">{{ item.transaction.external_ref or "" }}</small>
        {% endif %}
      </td>
      <td class="numeric">{{ "+" if item.entry.amount < 0 }}{{ (-item.entry.amount) | amount(code) }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{{ lists.pager(page.next_cursor) }}
{% elif reading.difference %}
{{ elements.empty_state("search", "No entries", "The balance changed at the provider and not in the ledger. Look for it on the provider’s statement.") }}
{% else %}
{{ elements.empty_state("checkmark", "No entries", "Deposits, payments and fees appear here until a reading matches them.") }}
{% endif %}
{% endblock %}

{% block panel %}
{% if reading.read_at %}
{{ panel.summary("Reported", reading.reported_amount | amount(code), "Read " ~ (now - reading.read_at) | duration ~ " ago") }}
{% else %}
{{ panel.summary("Reported", "No reply yet", "Providers are read every 5 minutes.") }}
{% endif %}
<dl class="facts">
  {{ panel.fact("Status", treasury.state_tag(status.state, reading.difference, code)) }}
  {{ panel.fact("In the ledger now", ledger_amount | amount(code)) }}
  {{ panel.fact("Unexplained", reading.difference | amount(code) if reading.read_at else None) }}
  {{ panel.fact("Last match", reading.matched_at | timestamp(now) if reading.matched_at else "Never") }}
</dl>
{% if status.state == "unopened" %}
<h3>Record the opening balance</h3>
<p class="muted">Enter what Canji’s own money adds to the ledger’s figure: normally the unexplained amount. It can be zero or negative. A second person approves it.</p>
{% call forms.decision_form(None) %}
<input type="hidden" name="kind" value="opening_balance" />
<input type="hidden" name="destination" value="{{ holding | string }}" />
{{ forms.input_field("destination_amount", "Opening capital (" ~ code ~ ")", "{:,f}".format(reading.difference.normalize()) if reading.read_at else "") }}
{{ forms.note_field() }}
{{ forms.action_buttons(record_movement="Send for approval") }}
{% endcall %}
{% elif reading.difference %}
<p class="muted">Compare these entries with the provider’s statement. Then record what the ledger lacks{{ ": a charge, a move or a loss" if reading.difference < 0 else ", unless it is a deposit that has yet to be credited" }}.</p>
<a class="button" href="{{ CONSOLE_PATH }}/treasury/movements?tab={{ 'provider_charge' if reading.difference < 0 else 'capital_in' }}">Record a movement</a>
{% endif %}
{% if code in verdict.paused_assets %}
<a class="button" href="{{ CONSOLE_PATH }}/assets?selected={{ verdict.paused_assets[code].id }}">Resolve the pause</a>
{% endif %}
{% endblock %}
