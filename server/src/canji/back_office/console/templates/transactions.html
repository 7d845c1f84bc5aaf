{% extends "layout.html" %}
{% set section = "transactions" %}

{% macro filter_field(name, label, values) %}
{% call(attributes) forms.field(name, label) %}
<select {{ attributes }}>
  <option value="">Any</option>
  {% for value in values %}
  <option value="{{ value }}" {{ "selected" if value == context.form.get(name) }}>{{ ASSETS[value].name if value in ASSETS else value | label }}</option>
  {% endfor %}
</select>
{% endcall %}
{% endmacro %}

{% block title %}Transactions{% endblock %}

{% block header_action %}
<div class="header-actions">
  {{ lists.search_form("Address, hash, account, session id or customer") }}
  {% if can_export and rows %}
  <a class="icon-link" href="{{ context.path }}/export?{{ context.form | urlencode }}">{{ elements.icon("download") }} Export CSV</a>
  {% endif %}
</div>
{% endblock %}

{% block content %}
<form class="filters" aria-label="Filters" action="{{ context.path }}">
  <input type="hidden" name="search" value="{{ context.query.search }}" />
  {{ forms.input_field("from_date", "From", is_required=false, type="date") }}
  {{ forms.input_field("to_date", "To", is_required=false, type="date") }}
  {{ filter_field("type", "Type", types) }}
  {{ filter_field("asset", "Asset", ASSETS) }}
  {{ filter_field("status", "Status", statuses) }}
  {{ forms.input_field("minimum_ngn", "Worth at least", is_required=false, inputmode="decimal", placeholder="₦ today") }}
  {{ forms.input_field("maximum_ngn", "Worth at most", is_required=false, inputmode="decimal", placeholder="₦ today") }}
  <button class="button primary">Filter</button>
  {% if context.form %}<a class="icon-link" href="{{ context.path }}">Clear</a>{% endif %}
</form>

{% if rows %}
<table class="transaction-rows">
  <thead>
    <tr>
      <th>Transaction</th>
      {% if not transaction %}<th>Customer</th>{% endif %}
      <th>Status</th><th class="numeric">Amount</th><th>Time</th>
    </tr>
  </thead>
  <tbody>
    {% for row in rows %}
    {% set row_title %}{{ row.type | label }} <span class="muted">{{ transactions.describe_counterparty(row) }}</span>{% endset %}
    {% call lists.selectable_row(row.id, context.query.selected, row_title) %}
    {% if not transaction %}<td class="fill narrow">{{ elements.contact(customers[row.user_id]) }}</td>{% endif %}
    <td>{{ elements.status_tag(row.status) }}</td>
    <td class="numeric"><strong>{{ "+" if row.is_credit else "−" }}{{ row.amount | amount(row.asset_code) }}</strong></td>
    <td class="muted">{{ row.created_at | timestamp(now) }}</td>
    {% endcall %}
    {% endfor %}
  </tbody>
</table>
{% elif context.error %}
{{ elements.empty_state("search", "Check the filters", "Correct the marked field, or clear the filters.") }}
{% elif context.form %}
{{ elements.empty_state("search", "No matches", "Widen the filters, or search for a whole address, hash, account number, session id or reference.") }}
{% else %}
{{ elements.empty_state("swap", "No transactions yet", "Every customer’s transactions appear here, newest first.") }}
{% endif %}
{{ lists.pager(next_cursor) }}
{% endblock %}

{% block panel %}
{% if transaction %}
<a class="icon-link" href="{{ context.build_url(selected=None) }}">{{ elements.icon("close") }} Close</a>
{% include "transaction_details.html" %}
<dl class="facts">{{ panel.customer_facts(customer) }}</dl>
{{ panel.decision_history(decisions) }}
{% endif %}
{% endblock %}
