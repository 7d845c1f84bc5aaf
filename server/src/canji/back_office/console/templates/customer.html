{% extends "layout.html" %}
{% set section = "customers" %}

{% block title %}{{ customer.legal_name or customer.phone | phone }}{% endblock %}

{% block heading %}<h1 class="user-text truncated">{{ self.title() }}</h1>{% endblock %}

{% block header_action %}
<a class="icon-link" href="{{ CONSOLE_PATH }}/customers">{{ elements.icon("arrow-back") }} All customers</a>
{% endblock %}

{% block content %}
{% if balances %}
<ul class="tiles balances" aria-label="Balances">
  {% for code, asset in ASSETS.items() if code in balances %}
  {% set balance = balances[code] %}
  <li class="tile">
    <span class="muted">{{ asset.name }}</span>
    <strong>{{ balance.available | amount(code) }}</strong>
    {% if balance.locked %}<small>and {{ balance.locked | amount(code) }} locked</small>{% endif %}
  </li>
  {% endfor %}
</ul>
{% elif page.items %}
<p class="muted">Every balance is zero.</p>
{% endif %}

{% if instructions %}
<div class="section-header"><h2>Coming up</h2></div>
<table class="wrapping">
  <thead>
    <tr><th>Instruction</th><th>Status</th><th>Set up</th></tr>
  </thead>
  <tbody>
    {% for instruction in instructions %}
    <tr>
      <td><strong>{{ instruction.kind | label }}</strong><small>To {{ instruction.terms }}</small></td>
      <td>{{ elements.status_tag(instruction.status) }}</td>
      <td class="muted">{{ instruction.created_at | date }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% endif %}

{% if page.items %}
<div class="section-header"><h2>History</h2></div>
<table class="transaction-rows">
  <thead>
    <tr><th>Transaction</th><th>Status</th><th class="numeric">Amount</th><th>Date</th></tr>
  </thead>
  <tbody>
    {% for row in page.items %}
    {% set row_title %}{{ row.type | label }} <span class="muted">{{ transactions.describe_counterparty(row) }}</span>{% endset %}
    {% call lists.selectable_row(row.id, context.query.selected, row_title) %}
    <td>{{ elements.status_tag(row.status) }}</td>
    <td class="numeric"><strong>{{ "+" if row.is_credit else "−" }}{{ row.amount | amount(row.asset_code) }}</strong></td>
    <td class="muted">{{ row.created_at | date }}</td>
    {% endcall %}
    {% endfor %}
  </tbody>
</table>
{% else %}
{{ elements.empty_state("credit-card", "No transactions yet", "Balances and history appear once this customer funds the wallet.") }}
{% endif %}
{{ lists.pager(page.next_cursor) }}
{% endblock %}

{% block panel %}
{% include "customer_transaction.html" if transaction else "customer_account.html" %}
{{ panel.decision_history(decisions) }}
{% endblock %}
