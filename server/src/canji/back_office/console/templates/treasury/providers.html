<div class="section-header" id="providers">
  <h2>Where it is held</h2>
  <a href="{{ CONSOLE_PATH }}/treasury/movements">See movements</a>
</div>
<table class="provider-rows">
  <thead>
    <tr><th>Provider</th><th class="numeric">Reported</th><th class="numeric">In the ledger now</th><th>Last match</th><th>After money in flight</th></tr>
  </thead>
  <tbody>
    {% for status in verdict.statuses %}
    {% set code, reading = status.holding.asset_code, status.reading %}
    <tr>
      <td><a class="row-link" href="{{ treasury.holding_url(status.holding) }}">{{ status.holding | provider_label }} · {{ code }}</a></td>
      <td class="numeric">{{ "No reply yet" if reading.reported_amount is none else reading.reported_amount | amount(code) }}</td>
      <td class="numeric">{{ (-totals[status.holding]) | amount(code) }}</td>
      <td>{{ reading.matched_at | timestamp(now) if reading.matched_at else "Never" }}</td>
      <td>{{ treasury.state_tag(status.state, reading.difference, code) }}</td>
    </tr>
    {% endfor %}
    {% for holding in cold_holdings %}
    <tr>
      <td><strong>{{ holding | provider_label }} · {{ holding.asset_code }}</strong></td>
      <td></td>
      <td class="numeric">{{ (-totals[holding]) | amount(holding.asset_code) }}</td>
      <td></td>
      <td>{{ elements.tag("Check by hand", "neutral") }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
