{# A page with the sidebar. It sets `section` to its key in SECTIONS, and inherits these imports. #}
{% extends "base.html" %}
{% import "macros/elements.html" as elements %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/lists.html" as lists with context %}
{% import "macros/panel.html" as panel with context %}
{% import "macros/transactions.html" as transactions with context %}

{% block body %}
<div class="console">
  <a class="skip-link button primary" href="#main">Skip to content</a>
  <header class="sidebar">
    <p class="brand"><img src="/static/logo.svg" alt="" /> canji ops</p>
    <nav aria-label="Sections">
      {% for name, (label, icon_name) in elements.SECTIONS.items() %}
      <a href="{{ CONSOLE_PATH }}/{{ name }}" {% if name == section %}aria-current="page"{% endif %}>
        {{ elements.icon(icon_name) }} {{ label }}
        {% if name in backlogs and backlogs[name].total_count %}
        <span class="badge">{{ elements.count(backlogs[name].total_count) }}</span>
        {% endif %}
      </a>
      {% endfor %}
    </nav>
    <form class="session" method="post" action="{{ CONSOLE_PATH }}/sign-out">
      <input type="hidden" name="csrf_token" value="{{ context.csrf_token }}" />
      <span class="truncated">{{ context.staff_member.name }}</span>
      <button aria-label="Sign out" title="Sign out">{{ elements.icon("log-out") }}</button>
    </form>
  </header>

  <main id="main" class="stack">
    <div class="page-header">
      {% block heading %}<h1>{{ self.title() }}</h1>{% endblock %}
      {% block header_action %}{% endblock %}
    </div>
    {% if recorded_entry %}
    {{ elements.banner("success", recorded_entry.action | label ~ ": " ~ recorded_entry.subject_description) }}
    {% endif %}
    {% block content required %}{% endblock %}
  </main>

  {% set panel_content %}{% block panel %}{% endblock %}{% endset %}
  {% if panel_content | trim %}
  <aside class="panel stack" aria-label="Details">
    {% if context.error and "field" not in context.error.details %}
    {{ elements.banner("danger", context.error | error_text) }}
    {% endif %}
    {{ panel_content }}
  </aside>
  {% endif %}
</div>
{% endblock %}
