{% include "customer_facts.html" %}
{% if not customer.deleted_at %}
<a class="button" href="{{ context.path }}/recovery">Recover account</a>
{% if customer.status == "frozen" and paused_payments %}
<a class="button primary" href="{{ context.path }}/recovery?tab=unfreeze">Review payments to unfreeze</a>
{% endif %}
{% set buttons %}
{% if customer.status == "active" %}
{{ forms.action_buttons(style="danger", freeze_customer="Freeze account") }}
{% elif not paused_payments %}
{{ forms.action_buttons(unfreeze_customer="Unfreeze account") }}
{% endif %}
{% if customer.email and not customer.email_verified %}
{{ forms.action_buttons(style="", detach_email="Detach e-mail") }}
<p class="muted">Detach an address only if its real owner has reported it.</p>
{% endif %}
{% endset %}
{% if buttons | trim %}
{% call forms.decision_form(customer.id, context.build_url()) %}
{{ forms.note_field() }}
{{ buttons }}
{% endcall %}
{% endif %}
{% endif %}
