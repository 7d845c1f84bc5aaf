{# The page of every queue. A queue sets `empty_text` and gives its columns, row and details. #}
{% extends "layout.html" %}
{% set section = queue.name %}

{% block header_action %}{{ lists.search_form() }}{% endblock %}

{% block content %}
<nav class="chips" aria-label="Status">
  {% for option in queue.tabs %}
  {% set row_count = backlogs[queue.name].tab_counts.get(option.name) %}
  {{ lists.tab_link(option.name, option.name | label ~ (" " ~ elements.count(row_count) if row_count), option.name == tab.name) }}
  {% endfor %}
</nav>

{% if items %}
<table>
  <thead>
    <tr>{% block columns required %}{% endblock %}<th>{{ "Waiting" if tab.is_waiting else "Date" }}</th></tr>
  </thead>
  <tbody>
    {% for item in items %}
    {% set row_title %}{% block row_title scoped %}{{ elements.contact(item.customer) }}{% endblock %}{% endset %}
    {% set cells %}{% block cells scoped required %}{% endblock %}{% endset %}
    {% set queued_at = item.row[queue.timestamp_column] %}
    {% call lists.selectable_row(item.row.id, selected.row.id, row_title) %}
    {{ cells }}
    <td class="muted">{{ (now - queued_at) | duration if tab.is_waiting else queued_at | date }}</td>
    {% endcall %}
    {% endfor %}
  </tbody>
</table>
{% elif context.query.search %}
{{ lists.no_matches() }}
{% elif tab.is_waiting %}
{{ elements.empty_state("checkmark", "Nothing is waiting in this tab" if backlogs[queue.name].total_count else "Nothing is waiting", empty_text) }}
{% else %}
{{ elements.empty_state(SECTIONS[section].icon_name, "Nothing here yet", empty_text) }}
{% endif %}
{{ lists.pager(next_cursor) }}
{% endblock %}

{% block panel %}
{% if selected %}
{% block details required %}{% endblock %}
{% block history %}{{ panel.decision_history(decisions) }}{% endblock %}
{% endif %}
{% endblock %}
