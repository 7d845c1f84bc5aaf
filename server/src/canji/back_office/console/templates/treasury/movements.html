{% extends "layout.html" %}
{% set section = "treasury" %}
{% set instructions = {
  "capital_in": "Canji’s own money. Record it once it has arrived, because it can be sold at once.",
  "capital_out": "Up to what is left to sell. Have it approved before the money leaves.",
  "exchange": "Coins or dollars bought or sold outside Canji. Have it approved before you pay. What you get then has 6 hours to arrive, and isn’t sold meanwhile.",
  "transfer": "Between providers, networks and cold storage. Have it approved before you send. It then has 6 hours to arrive, and any part lost on the way is a charge.",
  "provider_charge": "A fee that a provider took without reporting it, such as a monthly bank charge.",
  "loss": "Money that is gone for good, such as a double payment. It comes out of Canji’s own money.",
} %}

{% macro side(holding, amount) %}
{% if holding %}{{ amount | amount(holding.asset_code) }}<small>{{ holding | provider_label }}{{ caller() if caller is defined }}</small>{% endif %}
{% endmacro %}

{% block title %}Treasury movements{% endblock %}

{% block header_action %}
<a class="icon-link" href="{{ CONSOLE_PATH }}/treasury">{{ elements.icon("arrow-back") }} Treasury</a>
{% endblock %}

{% block content %}
{% if page.items %}
<table>
  <thead><tr><th>Movement</th><th class="numeric">Out</th><th class="numeric">In</th><th>Recorded</th></tr></thead>
  <tbody>
    {% for movement in page.items %}
    <tr>
      <td class="fill"><strong>{{ kind_labels[movement.kind] }}</strong><small class="truncated" title="{{ movement.note }}">{{ movement.note }}</small></td>
      <td class="numeric">{{ side(movement.source, movement.source_amount) }}</td>
      <td class="numeric">
        {% call side(movement.destination, movement.destination_amount) %}{{ " · on its way" if movement.arrival_deadline and movement.arrival_deadline > now }}{% endcall %}
      </td>
      <td>{{ movement.created_at | timestamp(now) }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{{ lists.pager(page.next_cursor) }}
{% else %}
{% call elements.empty_state("swap", "No movements yet", "Start with each provider’s opening balance. Nothing can be sold until Canji has money of its own.") %}
<a class="button" href="{{ CONSOLE_PATH }}/treasury#providers">See providers</a>
{% endcall %}
{% endif %}
{% endblock %}

{% block panel %}
<h2>Record a movement</h2>
<nav class="chips" aria-label="Kind of movement">
  {% for option in form_kinds %}
  <a href="{{ context.build_url(tab=option) }}" {% if option == kind %}aria-current="true"{% endif %}>{{ kind_labels[option] }}</a>
  {% endfor %}
</nav>
<p class="muted">{{ instructions[kind] }}</p>
{% call forms.decision_form(None) %}
<input type="hidden" name="kind" value="{{ kind }}" />
{% if has_source %}
{{ forms.select_field("source", "From", holding_options) }}
{{ forms.input_field("source_amount", "Amount that leaves" if has_destination else "Amount", inputmode="decimal") }}
{% endif %}
{% if has_destination %}
{{ forms.select_field("destination", "To", holding_options) }}
{{ forms.input_field("destination_amount", "Amount that arrives" if has_source else "Amount", inputmode="decimal") }}
{% endif %}
{{ forms.note_field() }}
{{ forms.action_buttons(record_movement="Send for approval") }}
{% endcall %}
{% endblock %}
