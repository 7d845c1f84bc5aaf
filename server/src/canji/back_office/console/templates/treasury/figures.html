{% set lent_ngn = loan_book.values() | sum(attribute="outstanding_ngn") %}
{% set net_amounts = revenue_days | map(attribute="net_ngn") | list %}

{% macro figure(label, value_ngn, caption) %}
<div>
  <span class="muted">{{ label }}</span>
  <strong>{{ "No price" if value_ngn is none else value_ngn | abbreviated_naira }}</strong>
  <span class="muted">{{ caption }}</span>
</div>
{% endmacro %}

<div class="figures">
  <a class="tile" href="#providers">{{ figure("Held", held_ngn, "At banks, nodes and PayPal") }}</a>
  <a class="tile" href="#owed">{{ figure("Owed to customers", owed_ngn, "Wallets and investments") }}</a>
  <a class="tile" href="#loans">{{ figure("Lent out", lent_ngn, (lent_ngn - loan_book.not_yet_due.outstanding_ngn) | abbreviated_naira ~ " overdue") }}</a>
  <a class="tile" href="#revenue">
    {{ figure("Net revenue, " ~ revenue_days | length ~ " days", net_amounts | sum, "After fees and charges") }}
    {# Each bar runs from zero to its day's amount, on a scale of 64 units from the lowest to the highest. #}
    {% set highest, lowest = (net_amounts + [1]) | max, (net_amounts + [0]) | min %}
    <svg class="bars" viewBox="0 0 {{ net_amounts | length * 13 - 4 }} 66" preserveAspectRatio="none" aria-hidden="true">
      {% for net in net_amounts %}
      <rect class="{{ 'loss' if net < 0 else 'latest' if loop.last }}" x="{{ loop.index0 * 13 }}" width="9" rx="3"
        y="{{ ((highest - [net, 0] | max) * 64 / (highest - lowest)) | round(1) }}"
        height="{{ (net | abs * 64 / (highest - lowest) + 2) | round(1) }}" />
      {% endfor %}
    </svg>
  </a>
</div>
