"""What staff decide in the console, and the account changes that give them work."""

from datetime import timedelta

from hypothesis import strategies as st
from hypothesis.stateful import precondition, rule

from canji.accounts.users.models import User, UserStatus
from canji.accounts.users.service import lock_user
from canji.back_office.account_status.unfreezing import list_paused_payments
from canji.back_office.approvals.models import ApprovalRequest, ApprovalStatus
from canji.back_office.staff.sessions import STAFF_SESSION_LIFETIME
from canji.money.operations.models import DispatchState, Operation
from canji.money.suspense.models import SuspenseItem, SuspenseStatus
from canji.products.loans.models import Loan, LoanStatus
from canji.products.remittances.models import PendingReason, RemittanceTransfer
from dev.fakes.rail import RailMode
from tests.properties.base_machine import BaseMachine, customer_indexes
from tests.support.staff import approve_latest_request, create_signed_in_staff


class StaffRules(BaseMachine):
    staff = None
    staff_sign_in_time = None

    def sign_in_staff(self):
        """Return a staff member whose session has not expired."""
        now = self.environment.clock.get_time()
        if self.staff is None or now - self.staff_sign_in_time >= STAFF_SESSION_LIFETIME:
            self.staff, self.staff_sign_in_time = create_signed_in_staff(self.client), now
        return self.staff

    def submit_decision(self, path, action, subject_id, **fields):
        """Submit the form twice, as a double click would, then give any second approval."""
        staff = self.sign_in_staff()
        self.record_outcome(action, staff.post_decision(path, action, subject_id, **fields))
        repeated_response = staff.post_decision(path, action, subject_id, **fields)
        assert repeated_response.is_client_error or action == "requery_operation"
        if self.list_rows(ApprovalRequest, ApprovalRequest.status == ApprovalStatus.WAITING):
            assert approve_latest_request(self.client).is_redirect

    @rule(index=customer_indexes)
    def record_pin_reset(self, index):
        """Outgoing payments are held for the next 24 hours."""
        with self.environment.dependencies.begin_write() as uow:
            lock_user(uow, self.customers[index].id).pin_reset_at = uow.now

    @rule(index=customer_indexes, decision_index=st.sampled_from([0, -1]))
    def freeze_or_unfreeze_customer(self, index, decision_index):
        frozen_users = self.list_rows(User, User.status == UserStatus.FROZEN)
        for user in frozen_users:
            self.unfreeze_customer(user, decision_index)
        if not frozen_users:
            user_id = self.customers[index].id
            self.submit_decision(f"/customers/{user_id}", "freeze_customer", user_id)

    def unfreeze_customer(self, user, decision_index=-1):
        """Index 0 cancels each payment that can be cancelled, and -1 cancels none."""
        with self.environment.dependencies.begin_read() as uow:
            fields = {
                f"payment_{payment.transaction.id}": payment.allowed_decisions[decision_index].value
                for payment in list_paused_payments(uow, user.id)
            }
        self.submit_decision(
            f"/customers/{user.id}/recovery", "unfreeze_customer", user.id, **fields
        )

    def list_open_operations(self):
        return self.list_rows(Operation, Operation.state != DispatchState.FINISHED)

    @precondition(list_open_operations)
    @rule(data=st.data(), is_rejected=st.booleans())
    def decide_payment(self, data, is_rejected):
        operation = self.draw_item(data, self.list_open_operations())
        match operation.state:
            case DispatchState.HELD:
                path, action = "/flagged", "release_transaction"
            case DispatchState.QUEUED:
                path, action = "/pending", "reject_transaction"
            case DispatchState.SUBMITTED:
                path, action = "/pending", "requery_operation"
        self.submit_decision(path, "reject_transaction" if is_rejected else action, operation.id)

    def list_loan_applications(self):
        return self.list_rows(Loan, Loan.status == LoanStatus.APPLIED)

    @precondition(list_loan_applications)
    @rule(data=st.data(), action=st.sampled_from(["approve_loan", "reject_loan"]))
    def decide_loan(self, data, action):
        loan = self.draw_item(data, self.list_loan_applications())
        self.submit_decision("/loans", action, loan.id, reason="Too little history")

    def list_waiting_remittances(self):
        return [
            transfer
            for transfer in self.list_rows(RemittanceTransfer)
            if transfer.held_until or transfer.pending_reason is PendingReason.UNMATCHED
        ]

    @precondition(list_waiting_remittances)
    @rule(data=st.data(), index=customer_indexes)
    def decide_remittance(self, data, index):
        transfer = self.draw_item(data, self.list_waiting_remittances())
        action = "release_remittance" if transfer.held_until else "match_remittance"
        customer_id = self.customers[index].id
        self.submit_decision("/remittances", action, transfer.id, customer_id=customer_id)

    def list_open_suspense_items(self):
        return self.list_rows(SuspenseItem, SuspenseItem.status == SuspenseStatus.OPEN)

    @precondition(list_open_suspense_items)
    @rule(data=st.data(), action=st.sampled_from(["recover_suspense", "write_off_suspense"]))
    def resolve_suspense_item(self, data, action):
        item = self.draw_item(data, self.list_open_suspense_items())
        self.submit_decision("/suspense", action, item.id)

    def settle_everything(self):
        """End every outage, freeze and hold, then wait for the longest retry delay."""
        for rail in self.environment.rails.values():
            rail.set_mode(RailMode.SUCCEED)
        for user in self.list_rows(User, User.status == UserStatus.FROZEN):
            self.unfreeze_customer(user)
        for operation in self.list_rows(Operation, Operation.state == DispatchState.HELD):
            self.submit_decision("/flagged", "release_transaction", operation.id)
        self.advance_clock(timedelta(hours=1))
