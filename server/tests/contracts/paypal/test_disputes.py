from decimal import Decimal

import pytest

from canji.integrations.provider import ProviderError


def test_list_dispute_ids_filters_by_capture(gateway, stub):
    stub.queue_response(200, {"items": [{"dispute_id": "PP-D-1"}]})

    assert gateway.list_dispute_ids("CAPTURE1") == ["PP-D-1"]
    assert stub.requests[0].url.params["disputed_transaction_id"] == "CAPTURE1"


def test_forbidden_dispute_list_is_not_an_empty_list(gateway, stub):
    stub.queue_response(403, {"name": "NOT_AUTHORIZED"})

    with pytest.raises(ProviderError):
        gateway.list_dispute_ids("CAPTURE1")


@pytest.mark.parametrize(
    ("status", "outcome_code", "expected_status"),
    [
        ("UNDER_REVIEW", "RESOLVED_SELLER_FAVOUR", "open"),
        ("OTHER", "NONE", "open"),
        ("RESOLVED", "RESOLVED_SELLER_FAVOUR", "won"),
        ("RESOLVED", "CANCELED_BY_BUYER", "won"),
        ("RESOLVED", "RESOLVED_BUYER_FAVOUR", "lost"),
        ("RESOLVED", "RESOLVED_WITH_PAYOUT", "closed"),
    ],
)
def test_fetch_dispute_reads_outcome(gateway, stub, status, outcome_code, expected_status):
    outcome = {"outcome_code": outcome_code}
    stub.queue_response(200, {"dispute_id": "PP-D-1", "status": status, "dispute_outcome": outcome})

    assert gateway.fetch_dispute("PP-D-1").status == expected_status


def test_fetch_dispute_nets_fund_movements_of_seller(gateway, stub):
    movements = [
        {
            "party": party,
            "type": direction,
            "reason": reason,
            "amount": {"currency_code": "USD", "value": value},
        }
        for party, direction, reason, value in [
            ("SELLER", "DEBIT", "DISPUTE_SETTLEMENT", "100.00"),
            ("BUYER", "CREDIT", "DISPUTE_SETTLEMENT", "100.00"),
            ("SELLER", "DEBIT", "CHARGEBACK_FEE", "20.00"),
            ("SELLER", "CREDIT", "REVERSED_TRANSACTION_FEE", "4.40"),
        ]
    ]
    stub.queue_response(200, {"dispute_id": "PP-D-1", "fund_movements": movements})

    dispute = gateway.fetch_dispute("PP-D-1")

    assert (dispute.settlement_usd, dispute.fee_usd) == (Decimal("100.00"), Decimal("15.60"))
