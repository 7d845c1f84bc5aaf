{# Import with context. #}
{% from "macros/elements.html" import actor, customer_link, empty_state, icon %}

{% macro search_form(placeholder="Name, contact or reference") %}
<form class="search" role="search" action="{{ context.path }}">
  {% for name, value in context.query if value and name not in ("search", "cursor", "selected", "recorded") %}
  <input type="hidden" name="{{ name }}" value="{{ value }}" />
  {% endfor %}
  {{ icon("search") }}
  <input type="search" name="search" value="{{ context.query.search }}" maxlength="{{ MAX_LABEL_LENGTH }}"
    placeholder="{{ placeholder }}" aria-label="Search" />
</form>
{% endmacro %}

{% macro tab_link(name, label, is_current) %}
<a href="{{ context.build_url(tab=name, cursor=None, selected=None) }}" {% if is_current %}aria-current="page"{% endif %}>{{ label }}</a>
{% endmacro %}

{% macro no_matches() %}
{% call empty_state("search", "No matches here", "Try a whole first name, surname, phone number or reference, or the start of an e-mail address.") %}
<a class="button" href="{{ context.build_url(search=None, cursor=None, selected=None) }}">Clear search</a>
{% endcall %}
{% endmacro %}

{# A table row that selects row_id. Its first cell is `text`, and the caller gives the others. #}
{% macro selectable_row(row_id, selected_id, text) %}
<tr id="row-{{ row_id }}">
  <td class="fill">
    <a class="row-link" href="{{ context.build_url(selected=row_id) }}#row-{{ row_id }}"
      {% if row_id == selected_id %}aria-current="true"{% endif %}>{{ text }}</a>
  </td>
  {{ caller() }}
</tr>
{% endmacro %}

{% macro pager(next_cursor) %}
{% if next_cursor or context.query.cursor %}
<nav class="chips" aria-label="Pages">
  {% if context.query.cursor %}<a href="{{ context.build_url(cursor=None, selected=None) }}">First page</a>{% endif %}
  {% if next_cursor %}<a rel="next" href="{{ context.build_url(cursor=next_cursor, selected=None) }}">Next page</a>{% endif %}
</nav>
{% endif %}
{% endmacro %}

{% macro audit_table(records) %}
<table class="audit wrapping">
  <thead>
    <tr><th>Action</th><th>Note</th><th>Customer</th><th>By</th></tr>
  </thead>
  <tbody>
    {% for record in records %}
    <tr>
      <td><strong>{{ record.entry.action | label }}</strong><small>{{ record.entry.subject_description }}</small></td>
      <td>{{ record.entry.note }}</td>
      <td>{{ customer_link(record.customer) if record.customer }}</td>
      <td>{{ actor(record) }}<small>{{ record.entry.created_at | timestamp }}</small></td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% endmacro %}
