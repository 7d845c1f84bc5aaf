{# Import with context. After an error, each field shows what was typed and its own error. #}

{# A form is left out if the staff member's role leaves it no button. #}
{% macro decision_form(subject_id, url=context.build_url(selected=subject_id)) %}
{% set content = caller() %}
{% if 'name="action"' in content %}
<form class="decision stack" method="post" action="{{ url }}">
  {# A disabled first button stops the Enter key from making a decision. #}
  <button hidden disabled></button>
  <input type="hidden" name="csrf_token" value="{{ context.csrf_token }}" />
  {% if subject_id %}<input type="hidden" name="subject_id" value="{{ subject_id }}" />{% endif %}
  {{ content }}
</form>
{% else %}
<p class="muted">The {{ context.staff_member.role }} role can see this, but can’t change it.</p>
{% endif %}
{% endmacro %}

{# The caller renders the control with the attributes that it receives. #}
{% macro field(name, label) %}
{% set is_invalid = context.error and context.error.details.get("field") == name %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  {% if is_invalid %}
  {{ caller({"id": name, "name": name, "aria-invalid": "true", "aria-describedby": "field-error"} | xmlattr) }}
  <p id="field-error" class="field-error" role="alert">{{ context.error | error_text }}</p>
  {% else %}
  {{ caller({"id": name, "name": name} | xmlattr) }}
  {% endif %}
</div>
{% endmacro %}

{% macro input_field(name, label, value="", is_required=true) %}
{% set extra_attributes = kwargs | xmlattr %}
{% call(attributes) field(name, label) %}
<input {{ attributes }} {{ extra_attributes }} value="{{ context.form.get(name, value) }}" autocomplete="off" {{ "required" if is_required }} />
{% endcall %}
{% endmacro %}

{# options maps each value to its label. #}
{% macro select_field(name, label, options, value="") %}
{% call(attributes) field(name, label) %}
<select {{ attributes }}>
  {% for option_value, option_label in options.items() %}
  <option value="{{ option_value }}" {{ "selected" if option_value == context.form.get(name, value) }}>{{ option_label }}</option>
  {% endfor %}
</select>
{% endcall %}
{% endmacro %}

{# A select with no default, for a choice that must be deliberate. #}
{% macro choice_field(name, label, values) %}
{% call(attributes) field(name, label) %}
<select {{ attributes }} required>
  <option value="">Choose…</option>
  {% for value in values %}
  <option value="{{ value }}" {{ "selected" if value == context.form.get(name) }}>{{ value | label }}</option>
  {% endfor %}
</select>
{% endcall %}
{% endmacro %}

{# It is ticked until a submitted form says otherwise. #}
{% macro checkbox_field(name, label) %}
<label class="checkbox">
  <input type="checkbox" id="{{ name }}" name="{{ name }}" {{ "checked" if name in context.form or not context.error }} />
  {{ label }}
</label>
{% endmacro %}

{% macro text_field(name, label, max_length) %}
{% call(attributes) field(name, label) %}
<textarea {{ attributes }} maxlength="{{ max_length }}" placeholder="Required" required>{{ context.form.get(name, "") }}</textarea>
{% endcall %}
{% endmacro %}

{% macro note_field() %}{{ text_field("note", "Note for the audit log", MAX_LABEL_LENGTH) }}{% endmacro %}

{% macro action_button(action, label, style="") %}
<button class="button {{ style }}" name="action" value="{{ action }}">{{ label }}</button>
{% endmacro %}

{# Takes action=label arguments. style applies to the last. Leaves out what the role cannot do. #}
{% macro action_buttons(style="primary") %}
<div class="actions">
  {% for action, label in kwargs.items() %}
  {{ action_button(action, label, style if loop.last else "") if context.can_submit(action) }}
  {% endfor %}
</div>
{% endmacro %}

{# A decision that needs only a note. Takes action=label arguments. #}
{% macro note_form(subject_id) %}
{% set buttons = action_buttons(**kwargs) %}
{% call decision_form(subject_id) %}
{{ note_field() }}
{{ buttons }}
{% endcall %}
{% endmacro %}
