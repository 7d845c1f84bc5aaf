{% macro level_amount(level) %}{{ "Unknown" if level.amount is none else treasury.short_amount(level.amount, level.asset_code) }}{% endmacro %}
<div class="section-header" id="networks"><h2>Networks</h2></div>
<table class="provider-rows">
  <thead>
    <tr><th>Network</th><th class="numeric">Ready to send</th><th class="numeric">For fees</th><th>Scan lag</th><th>Status</th></tr>
  </thead>
  <tbody>
    {% for health in network_health %}
    <tr>
      <td><strong class="marked">{{ treasury.asset_mark(health.fees.asset_code) }} {{ health.network | label }}</strong></td>
      <td class="numeric">{% for level in health.coins if level.amount is not none %}{{ level_amount(level) }}{{ " · " if not loop.last }}{% else %}Unknown{% endfor %}</td>
      <td class="numeric">{{ level_amount(health.fees) }}</td>
      <td>{{ "Never scanned" if health.scan_lag is none else "Under 1 min" if health.scan_lag.total_seconds() < 60 else health.scan_lag | duration }}</td>
      <td>
        {{ elements.tag("No reply", "warning") if health.fees.amount is none }}
        {{ elements.tag("Scan is late", "warning") if health.is_late }}
        {{ elements.tag("Low on coins", "warning") if health.has_low_coins }}
        {{ elements.tag("Low on fees", "warning") if health.fees.is_low }}
        {{ elements.tag("Healthy", "success") if not (health.fees.amount is none or health.is_late or health.has_low_coins or health.fees.is_low) }}
      </td>
    </tr>
    {% endfor %}
  </tbody>
</table>
