{% extends "layout.html" %}
{% set section = "customers" %}

{% block title %}Customers{% endblock %}

{% block header_action %}{{ lists.search_form() }}{% endblock %}

{% block content %}
{% if page.items %}
<table>
  <thead>
    <tr><th>Customer</th><th>Legal name</th><th>Phone</th><th>Tier</th><th>Account</th><th>Joined</th></tr>
  </thead>
  <tbody>
    {% for customer in page.items %}
    <tr>
      <td class="fill"><a class="row-link" href="{{ context.path }}/{{ customer.id }}">{{ elements.contact(customer) }}</a></td>
      <td class="fill {{ 'muted' if not customer.legal_name }}">{{ customer.legal_name or "Not verified" }}</td>
      <td>{{ customer.phone | phone }}</td>
      <td>Tier {{ customer.kyc_tier }}</td>
      <td>{{ elements.account_tag(customer) }} {{ elements.tag("Former contact", "warning") if customer.id in former_holder_ids }}</td>
      <td class="muted">{{ customer.created_at | date }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% elif context.query.search %}
{{ lists.no_matches() }}
{% else %}
{{ elements.empty_state("people", "No customers yet", "People appear here once they have verified their phone number.") }}
{% endif %}
{{ lists.pager(page.next_cursor) }}
{% endblock %}
