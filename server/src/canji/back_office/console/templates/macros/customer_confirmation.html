{# The forms of customer_confirmation.py. Import with context. #}
{% import "macros/forms.html" as forms with context %}
{% import "macros/panel.html" as panel with context %}

{# consequence says what confirming does. #}
{% macro customer_confirmation(subject_id, action, candidate, consequence) %}
{% call forms.decision_form(subject_id) %}
{% if candidate %}
<input type="hidden" name="contact" value="{{ context.form.contact }}" />
<input type="hidden" name="customer_id" value="{{ candidate.id }}" />
{{ panel.summary("Is this the right person?", candidate.legal_name or "No verified name", consequence, is_name=true) }}
<dl class="facts outlined">
  {{ panel.fact("Phone", candidate.phone | phone) }}
  {{ panel.customer_facts(candidate) }}
</dl>
{{ forms.note_field() }}
<div class="actions">
  <a class="button" href="{{ context.build_url(selected=subject_id) }}">Not them</a>
  {{ forms.action_button(action, "Confirm", "primary") }}
</div>
{% else %}
{{ forms.input_field("contact", "Customer’s e-mail or phone", maxlength=MAX_LABEL_LENGTH) }}
{{ forms.action_buttons(**{action: "Find customer"}) }}
{% endif %}
{% endcall %}
{% endmacro %}
