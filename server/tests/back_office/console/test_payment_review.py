import pytest

from canji.back_office.console.payment_review import load_payment_details
from tests.support.transactions import record_pending_withdrawal
from tests.support.users import set_legal_name


@pytest.mark.parametrize(
    ("legal_name", "account_name", "expected_match"),
    [
        ("Adaeze Okafor", "OKAFOR ADAEZE NGOZI", True),
        ("Adaeze Okafor", "OKAFOR, ADAEZE", True),
        ("Túndé Bákàrè", "TUNDE BAKARE", True),
        ("Adaeze Okafor", "NGOZI OKAFOR", False),
    ],
)
def test_account_name_matches_legal_name_by_words(
    environment, customer, legal_name, account_name, expected_match
):
    set_legal_name(environment, customer, legal_name)
    withdrawal = record_pending_withdrawal(environment, customer, name=account_name)

    with environment.dependencies.begin_read() as uow:
        assert load_payment_details(uow, withdrawal)["is_own_account"] is expected_match
