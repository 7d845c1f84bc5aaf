{% extends "layout.html" %}
{% from "coin.html" import render_coin %}
{% set symbol, heading, message = {
  "paid": ("success", "This request has been paid", "There’s nothing more to pay."),
  "processing": ("pending", "Someone is paying this request", "If their payment doesn’t go through, this link will work again."),
  "paused": ("pending", "This request can’t be paid right now", "Check with the person who sent it to you."),
  "cancelled": ("returned", "This request was cancelled", "There’s nothing to pay."),
  "expired": ("pending", "This request has expired", "If you still want to pay, ask for a new link."),
}[request_status] %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
{{ render_coin(symbol) }}
<h1>{{ heading }}</h1>
<p>{{ message }}</p>
{% endblock %}
