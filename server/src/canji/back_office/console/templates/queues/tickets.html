{% extends "queues/queue.html" %}
{% set empty_text = "A ticket is open until you answer it, and opens again when the customer replies." %}

{% block title %}Tickets{% endblock %}

{% block columns %}<th>Subject</th><th>Customer</th><th class="numeric">Messages</th>{% endblock %}

{% block row_title %}{{ item.row.subject }}{% endblock %}

{% block cells %}
<td class="fill">{{ elements.contact(item.customer) }}</td>
<td class="numeric">{{ item.row.message_count }}</td>
{% endblock %}

{% block details %}
{% set ticket, transaction = selected.row, selected.transaction %}
<header class="summary">
  <p>{{ elements.status_tag(ticket.status) }}</p>
  <h2 class="user-text">{{ ticket.subject }}</h2>
</header>
<dl class="facts">
  {{ panel.customer_facts(selected.customer) }}
  {% if transaction %}
  {{ panel.fact(transaction.type | label, elements.transaction_link(transaction)) }}
  {{ panel.fact(transaction.amount | amount(transaction.asset_code), elements.status_tag(transaction.status)) }}
  {% endif %}
</dl>
<ol class="thread stack" aria-label="Messages">
  {% for message, upload in thread %}
  <li class="{{ message.author }}">
    <p>{{ message.body }}</p>
    {{ panel.attachment(upload) if upload }}
    <small>{{ message.author | label }} · {{ message.created_at | timestamp(now) }}</small>
  </li>
  {% endfor %}
</ol>
{% if ticket.status != "closed" %}
{% call forms.decision_form(ticket.id) %}
<input type="hidden" name="message_count" value="{{ ticket.message_count }}" />
{{ forms.text_field("reply", "Reply by e-mail (the account is deleted)" if selected.customer.deleted_at and selected.customer.email_verified else "Reply to the customer", MAX_MESSAGE_LENGTH) }}
{{ forms.action_buttons(answer_ticket="Send reply") }}
{% endcall %}
<details {{ "open" if context.form.get("action") == "close_ticket" }}>
  <summary>Close this ticket</summary>
  {{ forms.note_form(ticket.id, style="danger", close_ticket="Close ticket") }}
</details>
{% endif %}
{% endblock %}

{# The thread already shows each reply. #}
{% block history %}{{ panel.decision_history(decisions | rejectattr("entry.action", "==", "answer_ticket")) }}{% endblock %}
