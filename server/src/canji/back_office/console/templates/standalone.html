{# A page that needs no staff session. #}
{% extends "base.html" %}

{% block body %}
<main class="standalone">
  <p class="brand"><img src="/static/logo.svg" alt="" /> canji ops</p>
  <div class="standalone-card stack">
    <h1>{{ self.title() }}</h1>
    {% block content required %}{% endblock %}
  </div>
</main>
{% endblock %}
