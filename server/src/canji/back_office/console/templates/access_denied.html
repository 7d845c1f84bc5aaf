{% extends "standalone.html" %}

{% block title %}This needs someone else{% endblock %}

{% block content %}
<p class="muted">Nothing changed. Your role doesn’t cover this, or it’s your own request, which a second person must approve. An admin can change your role.</p>
<a class="button primary" href="{{ CONSOLE_PATH }}/">Go to the overview</a>
{% endblock %}
