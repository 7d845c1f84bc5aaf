{% extends "layout.html" %}
{% from "coin.html" import render_coin %}
{% block title %}Check a document{% endblock %}
{% block description %}See the figures that Canji issued.{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/pages/verification.css" />{% endblock %}
{% block content %}
{{ render_coin("success") }}
<h1>Canji issued this {{ summary.title | lower }}</h1>
<p>If a name, date or total differs on your copy, it has been changed.</p>
<dl>
  <dt>Holder</dt>
  <dd><bdi>{{ summary.holder_name }}</bdi></dd>
  {% if summary.account %}
  <dt>Account</dt>
  <dd>{{ summary.account }}</dd>
  {% endif %}
  <dt>Period</dt>
  <dd>{{ summary.period }}</dd>
  <dt>Issued</dt>
  <dd>{{ summary.issue_time }}</dd>
</dl>
{% for section in summary.sections %}
<section>
  <h2>{{ section.title }}</h2>
  <dl>
    {% for total in section.totals %}
    <dt>{{ total.label }}</dt>
    <dd>{{ total.value }}</dd>
    {% endfor %}
  </dl>
  {% for note in section.notes %}
  <p class="caption">{{ note }}</p>
  {% endfor %}
</section>
{% endfor %}
<section>
  <h2>Check the whole file</h2>
  <p class="caption">The PDF that we issued has this SHA-256 checksum: <code>{{ file_sha256 }}</code></p>
</section>
{% endblock %}
{% block footer %}<p>{{ operator }}</p>{% endblock %}
