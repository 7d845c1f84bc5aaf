{% extends "recovery/step.html" %}
{% set tab = "secure" %}

{% macro device_table(heading, rows, created_label, empty_text) %}
<div class="section-header"><h2>{{ heading }}</h2></div>
{% if rows %}
<table>
  <thead>
    <tr><th>Device</th><th>{{ created_label }}</th><th>Last used</th></tr>
  </thead>
  <tbody>
    {% for row in rows %}
    <tr>
      <td class="fill"><strong>{{ row.device_name }}</strong></td>
      <td class="fill muted">{{ row.created_at | timestamp }}</td>
      <td class="fill muted">{{ row.last_used_at | timestamp if row.last_used_at else "Never" }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% else %}
<p class="muted">{{ empty_text }}</p>
{% endif %}
{% endmacro %}

{% block step %}
<p class="muted">Shut out whoever has the account. This takes effect at once and needs no identity check.</p>
{{ device_table("Signed-in devices", sessions, "Signed in", "No device is signed in.") }}
{{ device_table("Passkeys", passkeys, "Added", "There are no passkeys, so they sign in by e-mail.") }}
{% endblock %}

{% block form %}
{% call forms.decision_form(customer.id, context.build_url()) %}
{% for measure in measures if measure != "freeze" or customer.status == "active" %}
{{ forms.checkbox_field(measure, measure | label) }}
{% endfor %}
{{ forms.note_field() }}
{{ forms.action_buttons(style="danger", secure_account="Secure account") }}
{% endcall %}
{% endblock %}
