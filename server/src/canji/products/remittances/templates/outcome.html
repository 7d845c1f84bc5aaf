{% extends "pay_layout.html" %}
{% from "coin.html" import render_coin %}
{% set is_failed = transfer is none or transfer.status == "failed" %}
{% set is_pending = not is_failed and transfer.status == "pending" %}
{% block title -%}
{% if is_failed %}Payment didn’t go through
{%- elif is_pending %}On its way
{%- else %}Money sent
{%- endif %}
{%- endblock %}
{% block content %}
{{ render_coin("failure" if is_failed else "pending" if is_pending else "success") }}
<h1>{{ self.title() }}</h1>
{% if recipient.name is none and is_failed %}
<p>This Canji account has been closed, so the money stays with you.</p>
{% elif is_failed %}
<p>PayPal didn’t complete this payment, so the money stays with you. You can try again with another card or bank.</p>
<a class="button" href="/pay/{{ recipient.handle }}{{ '?amount=' ~ transfer.gross_amount if transfer }}">Try again</a>
{% else %}
<p class="total">{{ transfer.gross_amount | format_amount("USD") }}</p>
{% if recipient.name is none %}
<p>This Canji account has since been closed. If they didn’t get the money, e-mail us the PayPal ID.</p>
{% elif is_pending %}
<p>PayPal is still clearing your payment. It will reach their wallet when that’s done, so you don’t need to send it again.</p>
{% elif transfer.status == "received" %}
<p>We have it, and we’ve told them. It will be theirs to use after a routine security hold.</p>
{% else %}
<p>It’s in their Canji wallet, and we’ve told them.</p>
{% endif %}
<dl>
  <dt>To</dt>
  <dd>{{ recipient.name or recipient.handle }}</dd>
  {% if transfer.usd_amount is not none %}
  <dt>PayPal’s fee</dt>
  <dd>{{ transfer.paypal_fee | format_amount("USD") }}</dd>
  <dt>They get</dt>
  <dd>{{ transfer.usd_amount | format_amount("USD") }}</dd>
  {% endif %}
  <dt>PayPal ID</dt>
  <dd>{{ transfer.paypal_ref }}</dd>
</dl>
{% endif %}
{% endblock %}
