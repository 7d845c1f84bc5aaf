{% macro network_names(items) %}{% for item in items %}{{ "" if loop.first else " and " if loop.last else ", " }}{{ item.network | label }}{% endfor %}{% endmacro %}
{% set late = network_health | selectattr("is_late") | list %}
{% set low_on_fees = network_health | selectattr("fees.is_low") | list %}
{% set low_on_coins = network_health | selectattr("has_low_coins") | list %}
{% if late %}
{{ treasury.verdict_banner("warning", "The deposit scan is late on " ~ network_names(late) ~ ".", "Deposits there are waiting to be credited.", "#networks", "See the scan lag") }}
{% endif %}
{% if low_on_fees %}
{{ treasury.verdict_banner("warning", "The hot wallet is low on fees on " ~ network_names(low_on_fees) ~ ".", "Sends and sweeps stop when they run out.", "#networks", "See the fee balances") }}
{% endif %}
{% if low_on_coins %}
{{ treasury.verdict_banner("warning", "The hot wallet is low on coins on " ~ network_names(low_on_coins) ~ ".", "It can’t pay a large send.", "#networks", "See the hot wallets") }}
{% endif %}
