from canji.accounts.app_version import router as app_version_router
from canji.accounts.consents.router import router as consents_router
from canji.accounts.contact_changes.router import router as contact_changes_router
from canji.accounts.notifications.live_updates import router as live_updates_router
from canji.accounts.notifications.router import router as notifications_router
from canji.accounts.one_time_codes.router import router as one_time_codes_router
from canji.accounts.passkeys.router import router as passkeys_router
from canji.accounts.passkeys.well_known import router as well_known_router
from canji.accounts.pin_resets.router import router as pin_resets_router
from canji.accounts.pins.router import router as pins_router
from canji.accounts.profile import router as profile_router
from canji.accounts.sessions.router import router as sessions_router
from canji.accounts.sign_in.router import router as sign_in_router
from canji.accounts.sign_up.router import router as sign_up_router
from canji.accounts.uploads.router import router as uploads_router
from canji.automation.alerts.router import router as price_alerts_router
from canji.automation.cash_outs.router import router as cash_out_rules_router
from canji.automation.orders.router import router as orders_router
from canji.automation.overview.router import router as instructions_router
from canji.automation.schedules.router import router as schedules_router
from canji.back_office.account_status.router import router as account_status_router
from canji.back_office.support.router import router as support_router
from canji.coins.address_book.router import router as address_book_router
from canji.coins.addresses.router import router as addresses_router
from canji.coins.deposits.router import router as deposits_router
from canji.coins.sends.router import router as sends_router
from canji.money.identity.router import router as identity_router
from canji.money.nicknames.router import router as nicknames_router
from canji.money.payments.router import router as payments_router
from canji.money.prices.router import router as prices_router
from canji.money.switches.router import router as switches_router
from canji.products.bank_accounts.router import router as bank_accounts_router
from canji.products.bills.router import router as bills_router
from canji.products.bills.webhooks import router as bill_webhook_router
from canji.products.funding.router import router as funding_router
from canji.products.funding.webhooks import router as funding_webhook_router
from canji.products.investments.router import router as investments_router
from canji.products.loans.router import router as loans_router
from canji.products.payment_requests.page import router as request_page_router
from canji.products.payment_requests.router import router as payment_requests_router
from canji.products.remittances.page import router as pay_page_router
from canji.products.remittances.router import router as remittances_router
from canji.products.remittances.webhooks import router as paypal_webhook_router
from canji.products.trades.router import router as trades_router
from canji.products.transfers.router import router as transfers_router
from canji.products.withdrawals.router import router as withdrawals_router
from canji.products.withdrawals.webhooks import router as withdrawal_webhook_router
from canji.reporting.activity.offline_records import router as offline_records_router
from canji.reporting.activity.router import router as activity_router
from canji.reporting.health import router as health_router
from canji.reporting.payees.router import router as payees_router
from canji.reporting.performance.router import router as performance_router
from canji.reporting.portfolio.router import router as portfolio_router
from canji.reporting.rates import router as rates_router
from canji.reporting.receipts.page import router as receipt_page_router
from canji.reporting.receipts.router import router as receipts_router
from canji.reporting.statements.page import router as statement_page_router
from canji.reporting.statements.router import router as statements_router

# These routers are served under /v1. They are tried in order, so the busiest come first.
API_ROUTERS = (
    portfolio_router,
    performance_router,
    rates_router,
    activity_router,
    trades_router,
    account_status_router,
    address_book_router,
    addresses_router,
    app_version_router,
    bank_accounts_router,
    bills_router,
    cash_out_rules_router,
    consents_router,
    contact_changes_router,
    deposits_router,
    funding_router,
    identity_router,
    instructions_router,
    investments_router,
    live_updates_router,
    loans_router,
    nicknames_router,
    notifications_router,
    offline_records_router,
    one_time_codes_router,
    orders_router,
    passkeys_router,
    payees_router,
    payment_requests_router,
    payments_router,
    pin_resets_router,
    pins_router,
    price_alerts_router,
    prices_router,
    profile_router,
    receipts_router,
    remittances_router,
    schedules_router,
    sends_router,
    sessions_router,
    sign_in_router,
    sign_up_router,
    statements_router,
    support_router,
    switches_router,
    transfers_router,
    uploads_router,
    withdrawals_router,
)

# These routers serve providers, browsers and load balancers. They are not in the OpenAPI file.
ROOT_ROUTERS = (
    bill_webhook_router,
    funding_webhook_router,
    health_router,
    pay_page_router,
    paypal_webhook_router,
    receipt_page_router,
    request_page_router,
    statement_page_router,
    well_known_router,
    withdrawal_webhook_router,
)
