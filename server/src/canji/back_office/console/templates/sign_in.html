{% extends "standalone.html" %}
{% from "macros/elements.html" import banner %}

{% block title %}Sign in{% endblock %}

{% block content %}
{% if error %}
{{ banner("danger", "Check the e-mail address." if error.details.get("field") == "email" else error | error_text) }}
{% else %}
<p class="muted">For Canji staff. Every decision made here is recorded.</p>
{% endif %}
<form method="post" class="stack">
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}" />
  <div class="field">
    <label for="email">Work e-mail</label>
    <input id="email" name="email" type="email" value="{{ email }}" autocomplete="username" required autofocus />
  </div>
  <div class="field">
    <label for="password">Password</label>
    <input id="password" name="password" type="password" autocomplete="current-password" required />
  </div>
  <div class="field">
    <label for="code">Authenticator code</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" placeholder="6 digits" required />
  </div>
  <button class="button primary">Sign in</button>
</form>
{% endblock %}
