<div class="section-header" id="owed"><h2>What is owed</h2></div>
<table>
  <thead>
    <tr>
      <th>Asset</th><th class="numeric">Wallets</th><th class="numeric">Invested principal</th>
      <th class="numeric">Accrued interest</th><th class="numeric">Suspense and uncredited</th>
    </tr>
  </thead>
  <tbody>
    {% for summary in summaries %}
    {% set position = summary.position %}
    <tr>
      <td><strong>{{ ASSETS[summary.asset_code].name }}</strong></td>
      {% for value in (position.wallets, position.invested_principal, position.accrued_interest, position.suspense + summary.uncredited) %}
      <td class="numeric {{ 'muted' if not value }}">{{ value | amount(summary.asset_code) if value else "–" }}</td>
      {% endfor %}
    </tr>
    {% endfor %}
  </tbody>
</table>

<div class="section-header" id="loans">
  <h2>Loan book</h2>
  <a href="{{ CONSOLE_PATH }}/loans">See loans</a>
</div>
<div class="tiles balances">
  {% for age, group in loan_book.items() %}
  <div class="tile">
    <span class="muted">{{ age | label }}</span>
    <strong>{{ group.outstanding_ngn | amount("NGN") }}</strong>
    <span class="muted">{{ group.loan_count }} {{ "loan" if group.loan_count == 1 else "loans" }}</span>
  </div>
  {% endfor %}
</div>

<div class="section-header" id="revenue">
  <h2>Revenue by day</h2>
  <p class="muted">At each day’s last prices. Fees paid in TRX and BNB aren’t included.</p>
</div>
<table>
  <thead>
    <tr>
      <th>Day</th>
      {% for account in revenue_days[0].amounts_ngn %}<th class="numeric">{{ account | label }}</th>{% endfor %}
      <th class="numeric">Net</th>
    </tr>
  </thead>
  <tbody>
    {% for row in revenue_days | reverse %}
    <tr>
      <td><strong>{{ row.day | day }}</strong></td>
      {% for value in row.amounts_ngn.values() %}
      <td class="numeric {{ 'muted' if not value }}">{{ value | amount("NGN") if value else "–" }}</td>
      {% endfor %}
      <td class="numeric"><strong>{{ row.net_ngn | amount("NGN") }}</strong></td>
    </tr>
    {% endfor %}
  </tbody>
</table>
