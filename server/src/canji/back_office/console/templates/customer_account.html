<header class="summary">
  <p>{{ elements.account_tag(customer) }}</p>
  <h2 class="user-text contact">{{ elements.contact(customer) }}</h2>
</header>
<dl class="facts">
  {{ panel.fact("Legal name", customer.legal_name) }}
  {{ panel.fact("Phone", customer.phone | phone) }}
  {{ panel.fact("E-mail", "Detached" if not customer.email else "Verified" if customer.email_verified else "Not verified") }}
  {{ panel.fact("Tier", customer.kyc_tier) }}
  {{ panel.fact("Customer since", customer.created_at | date) }}
  {{ panel.fact("PIN reset", customer.pin_reset_at | timestamp if customer.pin_reset_at) }}
  {{ panel.fact("PIN locked until", customer.pin_locked_until | timestamp(now) if customer.pin_locked_until and customer.pin_locked_until > now) }}
  {{ panel.fact("E-mail changed", customer.email_changed_at | timestamp if customer.email_changed_at) }}
  {{ panel.fact("Deleted", customer.deleted_at | timestamp if customer.deleted_at) }}
</dl>
{% if not customer.deleted_at %}
{% call forms.decision_form(customer.id, context.build_url()) %}
{{ forms.note_field() }}
{% if customer.status == "frozen" %}
{{ forms.action_buttons(unfreeze_customer="Unfreeze account") }}
{% else %}
{{ forms.action_buttons(style="danger", freeze_customer="Freeze account") }}
{% endif %}
{% if not customer.email_verified %}
{% call(attributes) forms.field("email", "The right address, if they can’t sign in") %}
<input {{ attributes }} value="{{ context.form.get('email', '') }}" inputmode="email" autocomplete="off" />
{% endcall %}
{% if customer.email %}
{{ forms.action_buttons(style="", detach_email="Detach e-mail", correct_email="Correct e-mail") }}
{% else %}
{{ forms.action_buttons(style="", correct_email="Correct e-mail") }}
{% endif %}
<p class="muted">Correct an address only once you’re sure who is asking. Detach one only if its real owner has reported it.</p>
{% endif %}
{% endcall %}
{% endif %}
