import pytest

from tests.support.trades import execute_swap


def get_convertible_amount(paypal, customer, capture_id):
    path = f"/v1/remittances/{paypal.load_transfer(capture_id).id}"
    return customer.get(path).json()["convertibleAmount"]


@pytest.mark.parametrize(
    ("swap_amount", "expected_amounts"),
    [("50", ["0.00", "80.00"]), ("80", ["50.00", "0.00"]), ("100", ["30.00", "0.00"])],
)
def test_swapped_dollars_are_not_convertible_again(
    paypal, customer, handle, swap_amount, expected_amounts
):
    capture_ids = [
        paypal.send_payment(handle, amount, is_fee_waived=True) for amount in ("50", "80")
    ]

    execute_swap(customer, swap_amount, "USD", "NGN")

    amounts = [get_convertible_amount(paypal, customer, capture_id) for capture_id in capture_ids]
    assert amounts == expected_amounts
