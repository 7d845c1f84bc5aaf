{% extends "pay_layout.html" %}
{% from "coin.html" import render_coin %}
{% block title %}Send money to {{ recipient.name }}{% endblock %}
{% block content %}
<div class="recipient">
  {{ render_coin("globe") }}
  <div>
    <h1>Send money to <bdi class="name">{{ recipient.name }}</bdi></h1>
    <p>{{ recipient.handle }}</p>
  </div>
</div>
{% if note %}<p class="note">For: <bdi>{{ note }}</bdi></p>{% endif %}
<form method="post" action="/pay/{{ recipient.handle }}{{ '?' ~ {'note': note} | urlencode if note }}">
  <label for="amount">You send, in US dollars</label>
  <div class="field amount">
    <span aria-hidden="true">$</span>
    <input id="amount" name="amount" value="{{ amount }}" placeholder="0" inputmode="decimal" required aria-invalid="{{ 'true' if error else 'false' }}" aria-describedby="error estimate" />
  </div>
  <p id="error" role="alert">{{ error }}</p>
  <div class="estimate">
    <output id="estimate" for="amount">{% include "estimate.html" %}</output>
    <p>Before PayPal’s fee, which comes out of what you send. They get dollars, and can convert them to Naira.</p>
  </div>
  <button class="button">Continue to PayPal</button>
</form>
<script type="module" src="/static/pages/estimate.js"></script>
{% endblock %}
