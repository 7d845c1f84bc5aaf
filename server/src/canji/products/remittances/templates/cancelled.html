{% extends "pay_layout.html" %}
{% from "coin.html" import render_coin %}
{% block title %}Payment cancelled{% endblock %}
{% block content %}
{{ render_coin("returned") }}
<h1>{{ self.title() }}</h1>
<p>You weren’t charged, and nothing was sent.</p>
<a class="button" href="/pay/{{ recipient.handle }}?{{ {"amount": amount} | urlencode }}{{ "&" ~ {"note": note} | urlencode if note }}">Start again</a>
{% endblock %}
