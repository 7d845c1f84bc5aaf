{% extends "layout.html" %}
{% set section = "reconciliation" %}

{% block title %}Reconciliation{% endblock %}

{% block header_action %}
{% if report %}<p class="muted">As of {{ report.created_at | timestamp }}</p>{% endif %}
{% endblock %}

{% block content %}
{% if not report %}
{{ elements.empty_state("clock", "No report yet", "The ledger is checked every night. The first check runs within an hour of the worker starting.") }}
{% else %}
{% if report.violation_count %}
{{ elements.banner("danger", "The ledger doesn’t balance. Tell engineering now. Problems found: " ~ report.violation_count ~ ".") }}
<ul class="outlined violations">
  {% for violation in report.violations %}<li><code>{{ violation }}</code></li>{% endfor %}
</ul>
{% else %}
{{ elements.banner("success", "The ledger balances. Every posting sums to zero and every balance equals its entries.") }}
{% endif %}

<div class="section-header"><h2>Customer wallets</h2></div>
<table class="wrapping">
  <thead>
    <tr><th>Asset</th><th class="numeric">Available</th><th class="numeric">Locked</th><th class="numeric">In wallets</th></tr>
  </thead>
  <tbody>
    {% for position in positions %}
    <tr>
      <td><strong>{{ position.asset.name }}</strong></td>
      <td class="numeric">{{ position.available | amount(position.asset.code) }}</td>
      <td class="numeric">{{ position.locked | amount(position.asset.code) }}</td>
      <td class="numeric"><strong>{{ position.liability | amount(position.asset.code) }}</strong></td>
    </tr>
    {% endfor %}
  </tbody>
</table>

<div class="section-header"><h2>Platform accounts</h2></div>
<p class="muted">A negative amount came into the ledger through that account. <a href="{{ CONSOLE_PATH }}/treasury">Treasury</a> compares the settlement accounts with what the providers hold.</p>
<div class="tiles accounts">
  {% for position in positions %}
  <section class="outlined stack">
    <h3>{{ position.asset.name }}</h3>
    <dl>
      {% for account, total in position.platform_amounts.items() %}
      {{ panel.fact(account | label, total | amount(position.asset.code)) }}
      {% endfor %}
      {{ panel.fact("Total", position.platform_total | amount(position.asset.code)) }}
    </dl>
  </section>
  {% endfor %}
</div>
{% endif %}
{% endblock %}

{% block panel %}
{% if report %}
<h2>Nightly checks</h2>
<table>
  <thead><tr><th>Day</th><th>Result</th></tr></thead>
  <tbody>
    {% for row in page.items %}
    {% call lists.selectable_row(row.id, report.id, row.day | day) %}
    <td>{{ elements.tag("Unbalanced", "danger") if row.violation_count else elements.tag("Balanced", "success") }}</td>
    {% endcall %}
    {% endfor %}
  </tbody>
</table>
{{ lists.pager(page.next_cursor) }}
{% endif %}
{% endblock %}
