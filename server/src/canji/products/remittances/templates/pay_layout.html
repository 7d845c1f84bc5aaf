{% extends "layout.html" %}
{% block description %}Pay with PayPal, and it lands in their Canji wallet.{% endblock %}
{% block footer %}<p>Only send money to people you know.</p>{% endblock %}
