{% extends "recovery/step.html" %}
{% set tab = "contacts" %}

{% block step %}
<p class="muted">
  Change one contact at a time, and only once you’re sure who is asking. A second person approves it, the old contact is told,
  and payments are held for review for 24 hours.
</p>
{% if former_contacts %}
<div class="section-header"><h2>Former contacts</h2><span class="muted">Select one to restore it</span></div>
<table>
  <thead>
    <tr><th>Contact</th><th>Was</th><th>Replaced</th></tr>
  </thead>
  <tbody>
    {% for contact in former_contacts %}
    {% call lists.selectable_row(contact.id, context.query.selected, contact.value | phone if contact.kind == "phone" else contact.value) %}
    <td>{{ elements.tag("Verified", "success") if contact.was_verified else elements.tag("Not verified", "warning") }}</td>
    <td class="muted">{{ contact.replaced_at | timestamp }}</td>
    {% endcall %}
    {% endfor %}
  </tbody>
</table>
{% else %}
{{ elements.empty_state("people", "No former contacts", "A replaced e-mail address or phone number is listed here.") }}
{% endif %}
{% endblock %}

{% block form %}
{% set selected = former_contacts | selectattr("id", "eq", context.query.selected) | first | default(none) %}
{% call forms.decision_form(customer.id, context.build_url()) %}
{{ forms.choice_field("identity_check", "How they proved who they are", identity_checks) }}
{% for kind, label in {"email": "New e-mail", "phone": "New phone number"}.items() %}
{{ forms.input_field(kind, label, selected.value if selected and selected.kind == kind else "", is_required=false) }}
{% endfor %}
{{ forms.note_field() }}
{{ forms.action_buttons(style="", correct_email="Change e-mail", correct_phone="Change phone") }}
{% endcall %}
{% endblock %}
