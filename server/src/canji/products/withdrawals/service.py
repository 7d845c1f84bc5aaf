from decimal import Decimal
from uuid import UUID

from canji.accounts.users.models import User
from canji.accounts.users.ownership import get_row
from canji.core.amount_bounds import enforce_minimum
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import validate_precision
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.banks.protocol import ResolvedAccount
from canji.money.ledger.models import LedgerAccount
from canji.money.limits.daily import enforce_daily_limit
from canji.money.nicknames.counterparty_ids import derive_bank_account_id
from canji.money.operations.models import Rail
from canji.money.operations.service import start_operation
from canji.money.transactions.details import SaleTerms, TradeDetails, WithdrawalDetails
from canji.money.transactions.models import Transaction, TransactionType, get_details
from canji.products.bank_accounts.models import BankAccount
from canji.products.trades.service import confirm_quote, get_open_quote

MIN_WITHDRAWAL_NGN = Decimal("1000.00")


def create_withdrawal(
    uow: UnitOfWork,
    user: User,
    *,
    bank_account_id: UUID,
    amount: Decimal,
    quote_id: UUID | None = None,
    narration: str | None = None,
) -> Transaction:
    """Call pay_bank_account for a saved account. Raises not_found and whatever that raises."""
    account = ResolvedAccount.model_validate(
        get_row(uow, BankAccount, bank_account_id, user_id=user.id)
    )
    return pay_bank_account(
        uow, user, account=account, amount=amount, quote_id=quote_id, narration=narration
    )


def pay_bank_account(
    uow: UnitOfWork,
    user: User,
    *,
    account: ResolvedAccount,
    amount: Decimal,
    quote_id: UUID | None,
    narration: str | None,
) -> Transaction:
    """Lock amount of the locked user's Naira and queue its payout.

    With quote_id this is a cash-out: the quote is executed first, in the same database transaction.
    Raises validation_failed, below_minimum, daily_limit_exceeded, insufficient_funds and
    whatever confirm_quote raises.
    """
    amount = validate_precision(amount, AssetCode.NGN)
    enforce_minimum(amount, MIN_WITHDRAWAL_NGN, AssetCode.NGN)
    enforce_daily_limit(uow, user, amount)
    trade = None if quote_id is None else _execute_cash_out_trade(uow, user, quote_id, amount)

    transaction = Transaction(
        user_id=user.id,
        type=TransactionType.WITHDRAW,
        asset_code=AssetCode.NGN,
        amount=amount,
        platform_account=LedgerAccount.BANK_SETTLEMENT,
        counterparty=account.account_name,
        counterparty_id=derive_bank_account_id(user.id, account.bank_code, account.account_number),
        limit_value_ngn=amount,
        details=WithdrawalDetails(
            bank_code=account.bank_code,
            bank_name=account.bank_name,
            account_number=account.account_number,
            account_name=account.account_name,
            narration=narration,
            sold_asset_code=trade.asset_code if trade else None,
            sold_amount=trade.amount if trade else None,
            sale_terms=_build_sale_terms(trade) if trade else None,
        ),
    )
    start_operation(uow, user, transaction, Rail.PAYOUTS)
    return transaction


def _execute_cash_out_trade(
    uow: UnitOfWork, user: User, quote_id: UUID, amount: Decimal
) -> Transaction:
    quote = get_open_quote(uow, user_id=user.id, quote_id=quote_id)
    if quote.to_asset is not AssetCode.NGN or quote.to_amount < amount:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            f"quote to_amount={quote.to_amount:f} {quote.to_asset} "
            f"does not cover amount={amount:f} NGN",
            field="quoteId",
        )
    return confirm_quote(uow, user, quote_id=quote_id)


def _build_sale_terms(trade: Transaction) -> SaleTerms:
    details = get_details(trade, TradeDetails)
    return SaleTerms(rate=details.rate, fee_pct=details.fee_pct, fee_ngn=trade.fee)
