{% extends "layout.html" %}
{% from "coin.html" import render_coin %}
{# A chat app caches a link's preview, so the title and description name no status. #}
{% block title %}Check a receipt{% endblock %}
{% block description %}See this payment’s status at Canji.{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/pages/verification.css" />{% endblock %}
{% block content %}
{{ render_coin({"success": "success", "warning": "pending", "danger": "returned"}[receipt.status.tone]) }}
<h1 class="status {{ receipt.status.tone }}">{{ receipt.status.label }}</h1>
<p class="total{% if receipt.content.amount | length > 13 %} long{% endif %}">{{ receipt.content.amount }}</p>
<p>{{ receipt.status.explanation }}</p>
<dl>
  <dt>Date</dt>
  <dd>{{ receipt.content.time }}</dd>
  {% for field in receipt.content.fields %}
  <dt>{{ field.label }}</dt>
  <dd><bdi>{{ field.value }}</bdi></dd>
  {% endfor %}
</dl>
<p class="caption">If a name, amount or date differs on the receipt you were sent, trust this page.</p>
{% if receipt.status.tone == "warning" %}<a class="button" href="">Check again</a>{% endif %}
{% endblock %}
{% block footer %}<p>Status as of {{ check_time }}, Lagos time.</p>{% endblock %}
