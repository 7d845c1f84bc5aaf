"""Random sequences of customer, provider and staff actions never lose or create money."""

from fastapi.testclient import TestClient
from hypothesis import settings
from hypothesis.stateful import invariant, rule, run_state_machine_as_test

from canji.integrations.provider import ProviderError
from tests.properties import invariants
from tests.properties.automation_rules import AutomationRules
from tests.properties.provider_rules import ProviderRules
from tests.properties.settings import create_settings
from tests.properties.staff_rules import StaffRules
from tests.support.environment import create_test_environment
from tests.support.ledger import list_ledger_violations
from tests.support.treasury import list_differences

EXAMPLE_COUNT = 14
STEP_COUNT = 40


class MoneyMachine(AutomationRules, ProviderRules, StaffRules):
    @invariant()
    def check_money(self):
        self.wallets = self.load_wallets()

        assert list_ledger_violations(self.environment.dependencies.database) == []
        # A deposit that no scan has seen yet is a surplus.
        assert min(list_differences(self.environment.dependencies).values(), default=0) >= 0
        for wallet in self.wallets:
            assert wallet.balances == wallet.calculate_implied_balances()
        invariants.assert_paid_operations_are_completed(self)
        invariants.assert_providers_received_debited_amounts(self)
        invariants.assert_platform_accounts_match_records(self)
        invariants.assert_occurrences_are_paid_once(self)
        assert invariants.count_credited_deposits(self) <= invariants.count_settled_deposits(self)

    @rule()
    def check_recovery(self):
        self.settle_everything()
        self.wallets = self.load_wallets()

        assert self.list_transactions(isCredit=False, status="pending") == []
        assert list_differences(self.environment.dependencies) == {}
        assert invariants.count_credited_deposits(self) == invariants.count_settled_deposits(self)


def test_money_invariants_hold_after_every_step(
    shared_app, shared_database, reset_database, pytestconfig, caplog
):
    machine_settings = settings(
        create_settings(pytestconfig, EXAMPLE_COUNT), stateful_step_count=STEP_COUNT
    )

    with TestClient(shared_app) as client:
        run_state_machine_as_test(
            lambda: MoneyMachine(
                client, create_test_environment(reset_database(), shared_database)
            ),
            settings=machine_settings,
        )

    # A job logs and suppresses the exception of one item.
    logged_errors = [record.exc_info[1] for record in caplog.records if record.exc_info]
    assert [error for error in logged_errors if not isinstance(error, ProviderError)] == []
