{% extends "layout.html" %}
{% from "coin.html" import render_coin %}
{% set is_not_found = code == "not_found" %}
{% block title -%}
{% if is_not_found %}This link doesn’t work
{%- elif code == "rate_limited" %}Too many tries
{%- else %}We can’t show this right now
{%- endif %}
{%- endblock %}
{% block content %}
{{ render_coin("search" if is_not_found else "pending") }}
<h1>{{ self.title() }}</h1>
{% if is_not_found %}
<p>Canji has nothing at this address. Check that you have the whole link, or ask the sender for it again.</p>
{% else %}
<p>Please try again a little later.</p>
<a class="button" href="">Try again</a>
{% endif %}
{% endblock %}
