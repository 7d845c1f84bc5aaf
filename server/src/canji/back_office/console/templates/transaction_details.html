{% set details = transaction.details %}
{{ transactions.transaction_summary(transaction) }}
<dl class="facts">
  {{ panel.fact("Type", transaction.type | label) }}
  {{ panel.fact("Status", elements.status_tag(transaction.status)) }}
  {{ panel.fact("Fee", transaction.fee | amount(transaction.to_asset_code) if details.kind == "trade") }}
  {{ panel.fact("Account number", details.account_number if details.kind == "withdrawal") }}
  {{ panel.fact("Sender’s note", details.note if details.kind == "transfer") }}
  {{ panel.fact("Provider’s reference", transaction.external_ref) }}
</dl>
{{ transactions.transaction_timeline(transaction, transaction.timeline) }}
