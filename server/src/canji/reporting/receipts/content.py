"""What a shared receipt says. Account numbers are masked, and no balance or debt is shown."""

import re

from canji.core.money import format_amount, format_exact_amount
from canji.core.networks import NETWORKS
from canji.money.transactions.details import (
    BillDetails,
    ChainDetails,
    FundingDetails,
    RemittanceDetails,
    TradeDetails,
    TransferDetails,
    WithdrawalDetails,
)
from canji.money.transactions.models import Transaction
from canji.reporting.documents.descriptions import (
    ACCOUNT_LABEL_BY_BILL_CATEGORY,
    calculate_source_fee,
    calculate_unit_price,
    describe_bill_product,
    describe_type,
    format_long_timestamp,
    get_narration,
    join_parts,
    mask_account,
)
from canji.reporting.documents.schemas import DocumentField, list_fields
from canji.reporting.receipts.schemas import ReceiptContent
from canji.reporting.receipts.status import is_paid

EXTERNAL_REF_LABEL_BY_KIND = {
    "chain": "Hash",
    "funding": "Session ID",
    "remittance": "PayPal ID",
    "withdrawal": "Session ID",
}


def build_content(transaction: Transaction, holder_name: str) -> ReceiptContent:
    values = _describe_kind(transaction, holder_name)
    values |= {
        "Exact amount": _find_exact_amount(transaction),
        "For": get_narration(transaction.details),
        "Reference": transaction.reference,
    }
    if label := EXTERNAL_REF_LABEL_BY_KIND.get(transaction.details.kind):
        values[label] = transaction.external_ref
    return ReceiptContent(
        amount=format_amount(transaction.amount, transaction.asset_code),
        time=format_long_timestamp(transaction.created_at),
        fields=list_fields(values),
    )


def list_token_fields(transaction: Transaction) -> list[DocumentField]:
    """Return a paid bill's tokens. They are on the image, and never on the page."""
    details = transaction.details
    if not isinstance(details, BillDetails) or not is_paid(transaction):
        return []
    tokens = [
        DocumentField(label=token.label, value=_group_digits(token.value))
        for token in details.tokens
    ]
    return tokens + list_fields({"Units": details.units})


def _find_exact_amount(transaction: Transaction) -> str | None:
    """Return every decimal of the amount paid or received, if format_amount truncates it."""
    legs = [(transaction.amount, transaction.asset_code)]
    if transaction.to_amount is not None and transaction.to_asset_code is not None:
        legs.append((transaction.to_amount, transaction.to_asset_code))
    for amount, asset_code in legs:
        exact_text = format_exact_amount(amount, asset_code)
        if exact_text != format_amount(amount, asset_code):
            return exact_text
    return None


def _group_digits(token: str) -> str:
    return re.sub(r"(\d{4})(?=\d)", r"\1 ", token)


def _describe_kind(transaction: Transaction, holder_name: str) -> dict[str, str | None]:
    def name_parties(other_party: str | None) -> dict[str, str | None]:
        if transaction.is_credit:
            return {"From": other_party, "To": holder_name}
        return {"From": holder_name, "To": other_party}

    match details := transaction.details:
        case WithdrawalDetails():
            account = mask_account(details.bank_name, details.account_number)
            return name_parties(details.account_name) | {"Account": account}
        case FundingDetails():
            account = mask_account(details.bank_name, details.sender_account_number)
            return name_parties(details.sender_name) | {"Sent from": account}
        case TransferDetails():
            return name_parties(transaction.counterparty) | {
                "Through": "Canji",
                "Address": details.address,
            }
        case RemittanceDetails():
            return name_parties(transaction.counterparty) | {"Through": "PayPal"}
        case ChainDetails():
            network_name = NETWORKS[details.network].name
            return name_parties(None) | {"To address": details.address, "Network": network_name}
        case BillDetails():
            account_label = ACCOUNT_LABEL_BY_BILL_CATEGORY[details.category]
            return name_parties(describe_bill_product(details)) | {
                "Customer": details.customer_name,
                "Account": mask_account(account_label, details.customer_ref),
            }
        case TradeDetails():
            return {"Customer": holder_name} | _describe_trade(transaction, details)
    description = describe_type(transaction.type, details)
    return {"Customer": holder_name, "Type": join_parts(description, transaction.counterparty)}


def _describe_trade(trade: Transaction, details: TradeDetails) -> dict[str, str | None]:
    from_asset, to_asset = trade.asset_code, trade.to_asset_code
    if to_asset is None or trade.to_amount is None:
        raise TypeError(f"transaction_id={trade.id} has no to_asset_code or to_amount")
    price = calculate_unit_price(details.rate, from_asset, to_asset)
    fee = format_amount(trade.fee, to_asset)
    if price.price_asset is from_asset:
        source_fee = calculate_source_fee(trade.amount, from_asset, details.fee_pct)
        fee = format_amount(source_fee, from_asset)
    return {
        "Exchanged for": format_amount(trade.to_amount, to_asset),
        "Rate": f"1 {price.unit_asset} = {format_amount(price.amount, price.price_asset)}",
        "Fee": fee,
    }
