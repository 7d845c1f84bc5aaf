{% extends "standalone.html" %}
{% set heading, explanation = {
  403: ("This form has expired", "Nothing changed. Open it again to find what you typed."),
  404: ("Page not found", "Nothing in the console has this address."),
  408: ("That took too long to send", "Nothing changed. Go back and try again."),
  413: ("That’s too long", "Nothing changed. Go back and shorten what you wrote."),
  429: ("Too many attempts", "Sign-in is paused for your network. Try again within the hour."),
  500: ("Something went wrong", "If you made a change, check whether it was saved before you repeat it."),
  503: ("Canji is busy", "Nothing changed. Try again in a moment."),
}.get(status_code, ("This link doesn’t work", "Part of the address is missing or mistyped.")) %}

{% block title %}{{ heading }}{% endblock %}

{% block content %}
<p class="muted">{{ explanation }}</p>
{% if status_code == 403 %}<a class="button primary" href="">Open the form again</a>{% endif %}
<a class="button {{ 'primary' if status_code != 403 }}" href="{{ CONSOLE_PATH }}/">Go to the overview</a>
{% endblock %}
