{% extends "layout.html" %}
{% set section = "audit-log" %}

{% block title %}Audit log{% endblock %}

{% block header_action %}{{ lists.search_form() }}{% endblock %}

{% block content %}
{% set is_access = context.query.tab == "access" %}
<nav class="chips" aria-label="Kind">
  <a href="{{ context.build_url(tab=None, cursor=None) }}" {% if not is_access %}aria-current="page"{% endif %}>Decisions</a>
  <a href="{{ context.build_url(tab='access', cursor=None) }}" {% if is_access %}aria-current="page"{% endif %}>Sign-ins, views and exports</a>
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
