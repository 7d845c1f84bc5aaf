{% extends "pay_layout.html" %}
{% from "coin.html" import render_coin %}
{% from "handle_form.html" import render_handle_form %}
{% block title %}Send money to Nigeria{% endblock %}
{% block content %}
{{ render_coin("globe") }}
<h1>{{ self.title() }}</h1>
<p>Pay with PayPal, and it lands in their Canji wallet.</p>
{{ render_handle_form() }}
{% endblock %}
