{% extends "layout.html" %}
{% block title %}{{ name }} asks for {{ amount }}{% endblock %}
{% block description %}Pay in Canji{{ " or by bank transfer" if account }}.{% endblock %}
{% block content %}
<h1 class="requester"><bdi class="name">{{ name }}</bdi> asks for <span class="total">{{ amount }}</span></h1>
{% if note %}<p class="note"><bdi>{{ note }}</bdi></p>{% endif %}
{% if not is_verified %}<p class="notice">This person hasn’t verified their name with Canji.</p>{% endif %}
<a class="button" href="canji://request/{{ request_id }}">Pay in Canji</a>
<p class="caption">It can be paid once, until<br> {{ expiry }} (Lagos time).</p>
{% if account %}
<h2>No Canji? Pay by bank transfer</h2>
<dl>
  <dt>Account number</dt>
  <dd>{{ account.account_number }} <button class="copy" data-text="{{ account.account_number }}" aria-live="polite" hidden>Copy</button></dd>
  <dt>Bank</dt>
  <dd>{{ account.bank_name }}</dd>
  <dt>Name</dt>
  <dd><bdi>{{ account.account_name }}</bdi></dd>
</dl>
<p class="notice">A bank transfer reaches them, but it doesn’t close this request. Tell them you’ve paid, so that they can cancel it.</p>
<script type="module" src="/static/pages/copy.js"></script>
{% endif %}
<p class="caption">Get Canji for <a href="{{ play_store_url }}">Android</a> or <a href="{{ app_store_url }}">iPhone</a>, then open this link again.</p>
{% endblock %}
{% block footer %}<p>Only pay people you know.</p><p>Canji never asks you for money.</p>{% endblock %}
