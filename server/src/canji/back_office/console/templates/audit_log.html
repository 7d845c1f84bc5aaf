{% extends "layout.html" %}
{% set section = "audit-log" %}

{% block title %}Audit log{% endblock %}

{% block header_action %}{{ lists.search_form() }}{% endblock %}

{% block content %}
{% set is_access = context.query.tab == "access" %}
<nav class="chips" aria-label="Kind">
  {{ lists.tab_link(None, "Decisions", not is_access) }}
  {{ lists.tab_link("access", "Sign-ins, views and exports", is_access) }}
</nav>
{% if page.items %}
{{ lists.audit_table(page.items) }}
{% elif context.query.search %}
{{ lists.no_matches() }}
{% else %}
{{ elements.empty_state("file-text", "No decisions yet", "Every decision is kept here with its note. Nobody can edit or remove one.") }}
{% endif %}
{{ lists.pager(page.next_cursor) }}
{% endblock %}
