<a class="icon-link" href="{{ context.build_url(selected=None) }}">{{ elements.icon("arrow-back") }} Account</a>
{% include "transaction_details.html" %}
