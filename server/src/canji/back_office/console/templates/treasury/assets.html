<table class="asset-rows">
  <thead>
    <tr>
      <th>Asset</th><th class="numeric">Held</th><th class="numeric">Owed</th><th class="numeric">Left to sell</th>
      <th>Cover</th><th>Against the ledger</th>
    </tr>
  </thead>
  <tbody>
    {% for summary in summaries %}
    {% set code, cover_pct = summary.asset_code, summary.cover_pct %}
    {% set states = verdict.statuses | selectattr("holding.asset_code", "eq", code) | map(attribute="state") | list %}
    {% set state = ["short", "unopened", "unknown", "surplus"] | select("in", states) | first | default("matches") %}
    {% set is_sellable = summary.position.inventory > 0 and code not in verdict.paused_assets %}
    <tr>
      <td><strong class="marked">{{ treasury.asset_mark(code) }} {{ ASSETS[code].name }}</strong></td>
      <td class="numeric"><strong>{{ treasury.short_amount(summary.held, code) }}</strong></td>
      <td class="numeric">{{ treasury.short_amount(summary.owed, code) }}</td>
      <td class="numeric">
        {{ treasury.short_amount(summary.position.inventory, code) if is_sellable else "Paused" if code in verdict.paused_assets else "None" }}
        {% if summary.position.awaited_purchases %}<small>{{ treasury.short_amount(summary.position.awaited_purchases, code) }} on its way</small>{% endif %}
      </td>
      <td>
        {% if cover_pct is none %}
        <span class="muted">Nothing owed</span>
        {% else %}
        <span class="cover {{ 'short' if cover_pct < 100 else 'low' if summary.is_running_low }}">
          {# The bar is full at 130%. #}
          <svg viewBox="0 0 130 6" preserveAspectRatio="none" aria-hidden="true"><rect width="{{ [[cover_pct, 130] | min, 0] | max }}" height="6" rx="3" /></svg>
          {{ cover_pct ~ "%" if cover_pct < 1000 else "999%+" }}
        </span>
        {% endif %}
      </td>
      <td>
        {% if not states %}{{ elements.tag("No node", "neutral") }}
        {% elif state == "matches" and code in verdict.deficits %}{{ elements.tag("Not covered", "danger") }}
        {% elif state == "matches" and summary.is_running_low %}{{ elements.tag("Running low", "warning") }}
        {% else %}{{ treasury.state_tag(state, summary.discrepancy, code) }}
        {% endif %}
      </td>
    </tr>
    {% endfor %}
  </tbody>
</table>
