{% macro customer_field(customers) %}
<label>Customer
  <select name="userId">
    {% for customer in customers %}<option value="{{ customer.id }}">{{ customer.email }}</option>{% endfor %}
  </select>
</label>
{% endmacro %}

{% macro select_field(label, name, options, selected=None) %}
<label>{{ label }}
  <select name="{{ name }}">
    {% for option in options %}<option {{ "selected" if option == selected }}>{{ option }}</option>{% endfor %}
  </select>
</label>
{% endmacro %}
