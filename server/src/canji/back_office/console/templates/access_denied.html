{% extends "standalone.html" %}

{% block title %}{{ "This needs someone else" if is_decision else "You can’t open this" }}{% endblock %}

{% block content %}
{% if is_decision %}
<p class="muted">Nothing changed. Your role doesn’t cover this, or it’s your own request, which a second person must approve. An admin can change your role.</p>
{% else %}
<p class="muted">Your role doesn’t cover this page. An admin can change your role.</p>
{% endif %}
<a class="button primary" href="{{ CONSOLE_PATH }}/">Go to the overview</a>
{% endblock %}
