{# A page with the sidebar. It sets `section` to its key in SECTIONS, and inherits these imports. #}
{% extends "base.html" %}
{% import "macros/elements.html" as elements %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/lists.html" as lists with context %}
{% import "macros/panel.html" as panel with context %}
{% import "macros/transactions.html" as transactions with context %}

{% block body %}
<div class="console" data-staff-member-id="{{ context.staff_member.id }}" data-has-error="{{ 'true' if context.error }}">
  <a class="skip-link button primary" href="#main">Skip to content</a>
  <header class="sidebar">
    <p class="brand"><img src="/static/logo.svg" alt="" /> canji ops</p>
    <nav aria-label="Sections">
      {% for group, sections in SECTIONS_BY_GROUP.items() %}
      <div {% if group %}role="group" aria-label="{{ group }}"{% endif %}>
        {% if group %}<p aria-hidden="true">{{ group }}</p>{% endif %}
        {% for item in sections if context.can_open(item.name) %}
        <a href="{{ CONSOLE_PATH }}/{{ item.name }}" {% if item.name == section %}aria-current="page"{% endif %}>
          {{ elements.icon(item.icon_name) }} {{ item.label }}
          {% if item.name in backlogs and backlogs[item.name].total_count %}
          <span class="badge">{{ elements.count(backlogs[item.name].total_count) }}</span>
          {% endif %}
        </a>
        {% endfor %}
      </div>
      {% endfor %}
    </nav>
    <form class="session" method="post" action="{{ CONSOLE_PATH }}/sign-out">
      <input type="hidden" name="csrf_token" value="{{ context.csrf_token }}" />
      <span class="truncated">{{ context.staff_member.name }}<small>{{ context.staff_member.role | label }}</small></span>
      <button aria-label="Sign out" title="Sign out">{{ elements.icon("log-out") }}</button>
    </form>
  </header>

  <main id="main" class="stack">
    <div class="page-header">
      {% block heading %}<h1>{{ self.title() }}</h1>{% endblock %}
      {% block header_action %}{% endblock %}
    </div>
    {% if recorded_entry %}
    {{ elements.banner("warning" if recorded_entry.action == "request_approval" else "success", recorded_entry.action | label ~ ": " ~ recorded_entry.subject_description) }}
    {% endif %}
    {% block content required %}{% endblock %}
  </main>

  {% set panel_content %}{% block panel %}{% endblock %}{% endset %}
  {% if panel_content | trim %}
  <aside class="panel stack" aria-label="Details">
    {# An error that no field of the panel shows. #}
    {% if context.error and 'id="field-error"' not in panel_content %}
    {% block error %}{{ elements.banner("danger", context.error | error_text) }}{% endblock %}
    {% endif %}
    <div id="draft-notice" hidden>{{ elements.banner("warning", "Sending this was interrupted. We kept what you typed: check it and send it again.") }}</div>
    {{ panel_content }}
  </aside>
  {% endif %}
</div>
<script type="module" src="{{ CONSOLE_PATH }}/static/drafts.js"></script>
{% endblock %}
