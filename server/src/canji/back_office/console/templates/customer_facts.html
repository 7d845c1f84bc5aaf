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
  {{ panel.fact("Terms", "Not accepted" if not customer.accepted_terms_version) }}
  {% for consent in consents | default([]) %}
  {{ panel.fact("Accepted terms " ~ consent.terms_version, consent.accepted_at | timestamp) }}
  {% endfor %}
  {{ panel.fact("Last frozen", customer.frozen_at | timestamp if customer.frozen_at) }}
  {{ panel.fact("Frozen by", freeze_actor) }}
  {{ panel.fact("PIN", "Must be reset" if customer.pin_reset_required) }}
  {{ panel.fact("PIN reset", customer.pin_reset_at | timestamp if customer.pin_reset_at) }}
  {{ panel.fact("PIN locked until", customer.pin_locked_until | timestamp(now) if customer.pin_locked_until and customer.pin_locked_until > now) }}
  {{ panel.fact("E-mail changed", customer.email_changed_at | timestamp if customer.email_changed_at) }}
  {{ panel.fact("Phone changed", customer.phone_changed_at | timestamp if customer.phone_changed_at) }}
  {{ panel.fact("Deleted", customer.deleted_at | timestamp if customer.deleted_at) }}
</dl>
