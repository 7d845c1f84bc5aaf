{% extends "pay_layout.html" %}
{% from "coin.html" import render_coin %}
{% from "handle_form.html" import render_handle_form %}
{% set is_not_found = code == "not_found" %}
{% block title -%}
{% if is_not_found %}We couldn’t find that handle
{%- elif is_return %}We’re checking your payment
{%- elif code == "rate_limited" %}Too many tries
{%- elif code == "server_error" %}We can’t show this right now
{%- else %}PayPal isn’t responding
{%- endif %}
{%- endblock %}
{% block content %}
{{ render_coin("search" if is_not_found else "pending") }}
<h1>{{ self.title() }}</h1>
{% if is_not_found %}
<p>Check it with the person you’re sending to. It’s under “From abroad” in their Canji app.</p>
{{ render_handle_form(request.query_params.get("handle") or request.path_params.get("handle", "")) }}
{% elif is_return %}
<p>Please don’t pay again. If you approved it at PayPal, it will reach their wallet even if you close this page.</p>
<a class="button" href="">Check again</a>
{% else %}
<p>You haven’t been charged. Please try again a little later.</p>
<a class="button" href="">Try again</a>
{% endif %}
{% endblock %}
