{% extends "layout.html" %}
{% set section = "staff" %}
{% set ROLE_DESCRIPTIONS = {
  "support": "Support: tickets and customers’ contacts",
  "compliance": "Compliance: holds, documents, audit log",
  "finance": "Finance: treasury, loans, plans and rails",
  "admin": "Admin: everything, including staff",
} %}

{% block title %}Staff{% endblock %}

{% block content %}
{% if staff | selectattr("is_active") | selectattr("role", "==", "admin") | list | length < 2 %}
{{ elements.banner("warning", "You are the only admin, so nobody can approve a change of role. Create a second admin on the server.") }}
{% endif %}
<table>
  <thead>
    <tr><th>Name</th><th>Work e-mail</th><th>Role</th><th>Account</th></tr>
  </thead>
  <tbody>
    {% for member in staff %}
    {% call lists.selectable_row(member.id, selected.id, member.name) %}
    <td class="fill">{{ member.email }}</td>
    <td>{{ member.role | label }}</td>
    <td>{{ elements.status_tag("active" if member.is_active else "disabled") }}</td>
    {% endcall %}
    {% endfor %}
  </tbody>
</table>
<p class="muted">To add someone, run <code>canji staff create</code> on the server. <code>canji staff reset</code> replaces a lost password or authenticator, and enables a disabled account.</p>
{% endblock %}

{% block panel %}
<header class="summary">
  <h2 class="user-text">{{ selected.name }}</h2>
  <p class="muted">{{ selected.email }}</p>
</header>
{% set audit_link %}<a href="{{ CONSOLE_PATH }}/audit-log?{{ {'search': selected.email} | urlencode }}">See the audit log</a>{% endset %}
<dl class="facts">
  {{ panel.fact("Role", selected.role | label) }}
  {{ panel.fact("Added", selected.created_at | date) }}
  {{ panel.fact("Activity", audit_link) }}
</dl>
{% if selected.is_active %}
{% call forms.decision_form(selected.id) %}
{{ forms.select_field("role", "Role", ROLE_DESCRIPTIONS, selected.role) }}
{{ forms.note_field() }}
{{ forms.action_buttons(change_role="Change role") }}
{{ forms.action_buttons(style="danger", disable_staff="Disable account") }}
<p class="muted">A second admin approves a change of role. Disabling signs them out at once.</p>
{% endcall %}
{% endif %}
{{ panel.decision_history(decisions) }}
{% endblock %}
