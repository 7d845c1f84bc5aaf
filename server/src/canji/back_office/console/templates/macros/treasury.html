{# Import with context. #}
{% from "macros/elements.html" import icon, tag %}

{% macro holding_url(holding) %}{{ CONSOLE_PATH }}/treasury/holdings/{{ holding | string }}{% endmacro %}

{% macro asset_mark(code) %}
{% if code in ("NGN", "USD") %}
<span class="asset-mark {{ code | lower }}" aria-hidden="true">{{ "₦" if code == "NGN" else "$" }}</span>
{% else %}
<img class="asset-mark" src="{{ CONSOLE_PATH }}/static/coins/{{ code | lower }}.svg" alt="" />
{% endif %}
{% endmacro %}

{# At most 8 decimals, with the exact amount as the tooltip. #}
{% macro short_amount(value, code) -%}
<span title="{{ value | amount(code) }}">{{ value | short_amount(code) }}</span>
{%- endmacro %}

{% macro state_tag(state, difference, code) %}
{% if state == "short" %}{{ tag("Short by " ~ difference | abs | amount(code), "danger") }}
{% elif state == "surplus" %}{{ tag("Over by " ~ difference | amount(code), "neutral") }}
{% elif state == "unknown" %}{{ tag("Unknown", "warning") }}
{% elif state == "unopened" %}{{ tag("No opening balance", "warning") }}
{% else %}{{ tag("Matches", "success") }}
{% endif %}
{% endmacro %}

{% macro verdict_banner(tone, headline, detail, url=None, link_text=None) %}
<p class="banner verdict {{ tone }}" role="{{ 'alert' if tone == 'danger' else 'note' }}">
  {{ icon("checkmark-circle-2" if tone == "success" else "alert-circle") }}
  <span>
    <strong>{{ headline }}</strong> {{ detail }}
    {% if url and url != context.path and context.can_open("treasury") %}<a href="{{ url }}">{{ link_text }}</a>{% endif %}
  </span>
</p>
{% endmacro %}

{% macro provider_list(statuses) -%}
{% for name in statuses | map(attribute="holding") | map("provider_name") | unique -%}
{{ "" if loop.first else " and " if loop.last else ", " }}{{ name }}
{%- endfor %}
{%- endmacro %}

{% macro verdict_banners(verdict) %}
{% set shortfalls = verdict.list_statuses("short") %}
{% set unopened = verdict.list_statuses("unopened") %}
{% set unknown = verdict.list_statuses("unknown") %}
{% if verdict.is_ledger_unbalanced %}
{{ verdict_banner("danger", "The ledger failed its last check.", "A customer’s balance may be wrong.", CONSOLE_PATH ~ "/reconciliation", "See the report") }}
{% endif %}
{% for status in shortfalls %}
{% set asset = verdict.paused_assets.get(status.holding.asset_code) %}
{% set detail %}
{% if asset %}{{ ASSETS[asset.code].name }} has been paused since {{ asset.shortfall_paused_at | timestamp(now) }}.
{% elif status.reading.short_since %}{{ ASSETS[status.holding.asset_code].name }} will be paused if the next reading agrees.
{% else %}Nothing is paused.
{% endif %}
{% endset %}
{{ verdict_banner("danger" if asset or status.reading.short_since else "warning", status.holding | difference_text(status.reading.difference), detail, holding_url(status.holding), "See the entries since the last match") }}
{% endfor %}
{% for code, asset in verdict.paused_assets.items() if code not in shortfalls | map(attribute="holding.asset_code") %}
{{ verdict_banner("warning", ASSETS[code].name ~ " is still paused.", "The latest reading found no shortfall.", CONSOLE_PATH ~ "/assets?selected=" ~ asset.id, "Mark it as resolved") }}
{% endfor %}
{% for code, deficit in verdict.deficits.items() %}
{{ verdict_banner("danger", "Canji owes " ~ deficit | amount(code) ~ " more than it holds.", "None can be sold until you add more.", CONSOLE_PATH ~ "/treasury/movements", "Record capital or a purchase") }}
{% endfor %}
{% if unopened %}
{{ verdict_banner("warning", "No opening balance is recorded for " ~ provider_list(unopened) ~ ".", "Until then, a shortfall there pauses nothing.", holding_url(unopened[0].holding), "Record an opening balance") }}
{% endif %}
{% if unknown %}
{{ verdict_banner("warning", "There is no current balance from " ~ provider_list(unknown) ~ ".", "What is held there is unknown.", holding_url(unknown[0].holding), "See the last reading") }}
{% endif %}
{% if not (shortfalls or unopened or unknown or verdict.paused_assets or verdict.deficits or verdict.is_ledger_unbalanced) %}
{{ verdict_banner("success", "Every balance is backed.", "The bank, biller, nodes and PayPal hold all that the ledger says.", CONSOLE_PATH ~ "/treasury", "Open Treasury") }}
{% endif %}
{% endmacro %}
