{% extends "layout.html" %}
{% set section = "plans" %}

{% block title %}Investment plans{% endblock %}

{% block header_action %}
{% if selected %}<a class="icon-link" href="{{ context.path }}">{{ elements.icon("plus") }} New plan</a>{% endif %}
{% endblock %}

{% block content %}
<table>
  <thead>
    <tr><th>Plan</th><th class="numeric">Yearly rate</th><th class="numeric">Term</th><th class="numeric">Minimum</th><th>In the app</th></tr>
  </thead>
  <tbody>
    {% for plan in plans %}
    {% call lists.selectable_row(plan.id, context.query.selected, plan.name) %}
    <td class="numeric"><strong>{{ "{:f}".format(plan.annual_rate_pct) }}%</strong></td>
    <td class="numeric">{{ plan.term_days }} days</td>
    <td class="numeric">{{ plan.min_usd | amount("USD") }}</td>
    <td>{{ elements.tag("On offer", "success") if plan.active else elements.tag("Hidden", "neutral") }}</td>
    {% endcall %}
    {% endfor %}
  </tbody>
</table>
{% endblock %}

{% block panel %}
<header class="summary">
  <h2 class="user-text">{{ selected.name if selected else "New plan" }}</h2>
  <p class="muted">{{ "Investments already made keep their terms." if selected else "Or choose a plan in the list to change it." }}</p>
</header>
{% call forms.decision_form(context.query.selected) %}
{{ forms.input_field("name", "Name", selected.name | default, maxlength=MAX_LABEL_LENGTH) }}
{{ forms.input_field("annualRatePct", "Yearly rate (%)", selected.annual_rate_pct | default, type="number", step="0.01") }}
{{ forms.input_field("termDays", "Term (days)", selected.term_days | default, type="number") }}
{{ forms.input_field("minUsd", "Minimum (US dollars)", selected.min_usd | default, type="number", step="0.01") }}
{{ forms.select_field("active", "In the app", {"true": "On offer", "false": "Hidden"}, selected.active | default | lower) }}
{{ forms.note_field() }}
{% if selected %}
<input type="hidden" name="version" value="{{ selected.version }}" />
{{ forms.action_buttons(update_plan="Save changes") }}
{% else %}
{{ forms.action_buttons(create_plan="Create plan") }}
{% endif %}
{% endcall %}
{{ panel.decision_history(decisions) }}
{% endblock %}
