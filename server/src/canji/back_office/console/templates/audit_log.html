{% extends "layout.html" %}
{% set section = "audit-log" %}

{% block title %}Audit log{% endblock %}

{% block header_action %}{{ lists.search_form() }}{% endblock %}

{% block content %}
{% if page.items %}
{{ lists.audit_table(page.items) }}
{% elif context.query.search %}
{{ lists.no_matches() }}
{% else %}
{{ elements.empty_state("file-text", "No decisions yet", "Every decision is kept here with its note. Nobody can edit or remove one.") }}
{% endif %}
{{ lists.pager(page.next_cursor) }}
{% endblock %}
