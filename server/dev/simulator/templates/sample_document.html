{% extends "layout.html" %}
{% block title %}{{ document_title }}{% endblock %}
{% block content %}
<h1>{{ document_title }}</h1>
<p>This page is for development and has no legal text. In production, {{ name | upper }}_URL names the operator’s own document.</p>
{% endblock %}
