{% extends "queues/queue.html" %}
{% set empty_text = "Loan applications appear here. Approving one pays it out at once." %}

{% block title %}Loans{% endblock %}

{% block columns %}<th>Customer</th><th>Tier</th><th>Terms</th><th class="numeric">Amount</th>{% endblock %}

{% block cells %}
<td>Tier {{ item.customer.kyc_tier }}</td>
<td>{{ item.row.tenor_days }} days at {{ item.row.rate_pct }}%</td>
<td class="numeric"><strong>{{ item.row.principal_ngn | amount("NGN") }}</strong></td>
{% endblock %}

{% block details %}
{% set loan = selected.row %}
{{ panel.summary(loan.reference, loan.principal_ngn | amount("NGN"), "for " ~ selected.customer.legal_name) }}
<dl class="facts">
  {{ panel.customer_facts(selected.customer) }}
  {{ panel.fact("Loan limit", eligibility.limit_ngn | amount("NGN")) }}
  {{ panel.fact("Repaid on time", repaid_loans | rejectattr("is_repaid_late") | list | length) }}
  {{ panel.fact("Repaid late", repaid_loans | selectattr("is_repaid_late") | list | length) }}
</dl>
<dl class="facts outlined">
  {{ panel.fact("Status", elements.status_tag(loan.status)) }}
  {{ panel.fact("Total to repay", loan.total_ngn | amount("NGN")) }}
  {{ panel.fact("Outstanding", loan.outstanding | amount("NGN") if loan.due_at) }}
  {{ panel.fact("Due", loan.due_at | date if loan.due_at) }}
  {{ panel.fact("Customer was told", loan.rejection_reason) }}
</dl>
{% if loan.status == "applied" %}
{{ elements.banner("warning", "Not eligible now: " ~ eligibility.reason | label | lower ~ ".") if eligibility.reason }}
{% call forms.decision_form(loan.id) %}
{{ forms.select_field("reason", "If you reject, tell the customer why", {
  "": "Choose a reason",
  "We need to see more activity on your account first.": "Not enough account activity",
  "This amount is more than we can offer you now. Try a smaller one.": "Amount too high for now",
  "We couldn’t confirm some of your details. Please contact support.": "Details not confirmed",
  "Your account isn’t eligible for a loan right now.": "No longer eligible",
}) }}
{{ forms.note_field() }}
{{ forms.action_buttons(reject_loan="Reject", approve_loan="Approve") }}
{% endcall %}
{% endif %}
{% endblock %}
