{% extends "queues/queue.html" %}
{% set empty_text = "ID documents appear here. Approving one moves its customer to tier 2." %}

{% block title %}Tier 2 documents{% endblock %}

{% block columns %}<th>Customer</th><th>Legal name</th><th>Document</th>{% endblock %}

{% block cells %}
<td class="fill">{{ item.customer.legal_name }}</td>
<td>{{ item.row.document_type | label }}</td>
{% endblock %}

{% block details %}
{% set document = selected.row %}
{{ panel.summary("Sent " ~ document.created_at | timestamp, document.document_type | label, "of " ~ selected.customer.legal_name) }}
{{ panel.attachment(upload) }}
<dl class="facts">
  {{ panel.fact("Status", elements.status_tag(document.status) if document.status != "pending") }}
  {% if identity %}
  {{ panel.fact("Date of birth", identity.date_of_birth | day) }}
  {{ panel.fact(identity.id_type | upper, "··" ~ identity.id_number_last_digits) }}
  {% endif %}
  {{ panel.customer_facts(selected.customer) }}
  {{ panel.fact("Customer was told", document.rejection_reason) }}
</dl>
{% if document.status == "pending" %}
{% call forms.decision_form(document.id) %}
{{ forms.select_field("reason", "If you reject, tell the customer why", {
  "": "Choose a reason",
  "We couldn’t read it. Send a sharp copy that shows all four corners.": "Blurred or cropped",
  "It has expired. Send one that is still valid.": "Expired",
  "The name or date of birth doesn’t match your account.": "Name or date of birth differs",
  "It isn’t the kind of document that you chose.": "Wrong kind of document",
}) }}
{{ forms.note_field() }}
{{ forms.action_buttons(reject_document="Reject", approve_document="Approve") }}
{% endcall %}
{% endif %}
{% endblock %}
