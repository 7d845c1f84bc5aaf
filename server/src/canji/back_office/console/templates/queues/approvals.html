{% extends "queues/queue.html" %}
{% set empty_text = "Treasury movements, write-offs, changes of a contact or a role, and payouts of " ~ LARGE_PAYOUT_NGN | amount("NGN") ~ " or more wait here for a second person." %}

{% block title %}Approvals{% endblock %}

{% block columns %}<th>Request</th><th>Details</th>{% endblock %}

{% block row_title %}{{ item.row.action | request_label }}{% endblock %}

{% block cells %}
<td class="fill wide">
  {{ item.row.subject_description }}
  {% if item.customer %}<small class="truncated">{{ elements.contact(item.customer) }}</small>{% endif %}
</td>
{% endblock %}

{% block error %}
{% set is_outdated = selected.row.status == "waiting" and context.error.code == "state_conflict" and "reason" not in context.error.details %}
{{ elements.banner("danger", "This has changed since it was requested, so it wasn’t carried out. Decline it, and ask again if it’s still needed." if is_outdated else context.error | error_text) }}
{% endblock %}

{% block details %}
{% set request = selected.row %}
{% set is_own = request.requester_id == context.staff_member.id %}
<header class="summary">
  <p class="muted">{{ request.action | request_label }}</p>
  <h2 class="user-text">{{ request.subject_description }}</h2>
  {% if payment %}<p class="muted">{{ transactions.describe_counterparty(payment) }}</p>{% endif %}
</header>
<dl class="facts">
  {{ panel.fact("Status", elements.status_tag(request.status)) }}
  {{ panel.fact("Who can approve", (roles | list + ["admin"]) | unique | sort | join(", ") | capitalize if request.status == "waiting") }}
  {{ panel.fact(payment.type | label, elements.transaction_link(payment)) if payment }}
  {{ panel.customer_facts(selected.customer) if selected.customer }}
</dl>
{{ panel.decision_record("Requested", request.form.note, staff[request.requester_id].name, request.created_at) }}
{% if request.status != "waiting" %}
{{ panel.decision_record("Withdrawn" if request.reviewer_id == request.requester_id else request.status | label, request.review_note, staff[request.reviewer_id].name, request.reviewed_at) }}
{% elif context.can_submit(request.action) %}
<p class="muted">{{ "You asked for this, so someone else must approve it." if is_own else "Nothing has changed yet. Approving checks it again and carries it out." }}</p>
{% call forms.decision_form(request.id) %}
{{ forms.note_field() }}
<div class="actions">
  {{ forms.action_button("decline_approval", "Withdraw request" if is_own else "Decline") }}
  {{ forms.action_button("grant_approval", "Approve", "primary") if not is_own }}
</div>
{% endcall %}
{% endif %}
{% endblock %}
