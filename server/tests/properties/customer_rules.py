"""What customers do: every money POST, with retries."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID, uuid4

from hypothesis import strategies as st
from hypothesis.stateful import initialize, precondition, rule

from canji.products.investments.models import Investment, InvestmentStatus
from canji.products.loans.models import IS_ACTIVE_LOAN, Loan
from tests.properties.base_machine import (
    BaseMachine,
    asset_codes,
    coin_codes,
    customer_indexes,
    naira_values,
)
from tests.support.bills import AIRTIME, ELECTRICITY, TV
from tests.support.coins import get_deposit_address, select_coin
from tests.support.customer import Customer
from tests.support.investments import get_plan
from tests.support.naira import save_bank_account
from tests.support.trades import request_quote
from tests.support.treasury import read_treasury, set_inventory

trade_pairs = st.one_of(
    st.tuples(st.just("NGN"), coin_codes, st.just("buy")),
    st.tuples(coin_codes, st.just("NGN"), st.just("sell")),
    st.tuples(asset_codes, asset_codes, st.just("swap")).filter(lambda pair: pair[0] != pair[1]),
)


@dataclass(frozen=True)
class AcceptedPayment:
    customer: Customer
    path: str
    body: dict
    idempotency_key: UUID
    resource_id: str


class CustomerRules(BaseMachine):
    def __init__(self, client, environment):
        super().__init__(client, environment)
        self.accepted_payments = []
        self.bank_account_ids = [
            save_bank_account(customer).json()["id"] for customer in self.customers
        ]

    @initialize(is_available=st.sampled_from([True, True, False]))
    def set_job_queue_availability(self, is_available):
        """Without the queue, a payment stays queued until the clock next moves."""
        self.is_job_queue_available = is_available

    def submit_payment(self, label, customer, path, body):
        idempotency_key = uuid4()
        response = customer.post_payment(path, body, idempotency_key=idempotency_key)
        self.record_outcome(label, response)
        if response.is_error:
            assert self.load_wallets() == self.wallets
            return
        is_frozen = customer.get("/v1/me").json()["status"] == "frozen"
        assert not is_frozen or path == "/v1/loan-repayments"
        payment = AcceptedPayment(customer, path, body, idempotency_key, response.json()["id"])
        self.accepted_payments.append(payment)
        if self.is_job_queue_available:
            self.environment.run_due_jobs()

    def create_quote(self, data, index, from_asset, to_asset, trade_type):
        """Return None if the quote is refused."""
        amount = self.draw_amount(data, index, from_asset)
        customer = self.customers[index]
        response = request_quote(customer, from_asset, to_asset, trade_type, fromAmount=amount)
        self.record_outcome("quote", response)
        return response.json() if response.is_success else None

    @precondition(lambda self: self.accepted_payments)
    @rule(data=st.data())
    def retry_payment(self, data):
        payment = self.draw_item(data, self.accepted_payments)
        response = payment.customer.post_payment(
            payment.path, payment.body, idempotency_key=payment.idempotency_key
        )
        self.record_outcome("retry", response)
        assert response.json()["id"] == payment.resource_id
        assert self.load_wallets() == self.wallets

    @rule(data=st.data(), index=customer_indexes, pair=trade_pairs)
    def execute_trade(self, data, index, pair):
        if quote := self.create_quote(data, index, *pair):
            path = f"/v1/quotes/{quote['id']}/confirm"
            self.submit_payment("trade", self.customers[index], path, {})

    @rule(data=st.data(), index=customer_indexes, pair=trade_pairs)
    def execute_trade_with_low_inventory(self, data, index, pair):
        to_asset = pair[1]
        set_inventory(self.client, **{to_asset: self.draw_amount(data, index, to_asset)})
        self.execute_trade(data, index, pair)
        assert Decimal(read_treasury(self.client, to_asset)["inventory"]) >= 0

    @rule(data=st.data(), index=customer_indexes)
    def withdraw_naira(self, data, index):
        self._submit_withdrawal("withdrawal", index, amount=self.draw_amount(data, index, "NGN"))

    @rule(data=st.data(), index=customer_indexes, asset_code=st.just("USD") | coin_codes)
    def cash_out_asset(self, data, index, asset_code):
        if quote := self.create_quote(data, index, asset_code, "NGN", "swap"):
            fields = {"amount": quote["toAmount"], "quoteId": quote["id"]}
            self._submit_withdrawal("cash-out", index, **fields)

    @rule(data=st.data(), index=customer_indexes, asset_code=coin_codes, is_internal=st.booleans())
    def send_coins(self, data, index, asset_code, is_internal):
        network = self.draw_network(data, asset_code)
        if is_internal:
            address = get_deposit_address(self.customers[1 - index], asset_code, network=network)
        else:
            address = self.environment.chain_gateway.create_deposit_address(network, index=0)
        amount = self.draw_amount(data, index, asset_code)
        body = {**select_coin(asset_code, network), "address": address, "amount": amount}
        self.submit_payment("send", self.customers[index], "/v1/sends", body)

    @rule(data=st.data(), index=customer_indexes, asset_code=asset_codes)
    def transfer_asset(self, data, index, asset_code):
        body = {
            "recipientPhone": self.customers[1 - index].phone,
            "assetCode": asset_code,
            "amount": self.draw_amount(data, index, asset_code),
        }
        self.submit_payment("transfer", self.customers[index], "/v1/transfers", body)

    @rule(index=customer_indexes, bill=st.sampled_from([AIRTIME, ELECTRICITY, TV]))
    def pay_bill(self, index, bill):
        self.submit_payment("bill", self.customers[index], "/v1/bill-payments", bill)

    @rule(data=st.data(), index=customer_indexes, currency=st.sampled_from(["USD", "NGN"]))
    def buy_investment(self, data, index, currency):
        customer = self.customers[index]
        body = {
            "planId": get_plan(customer, "Starter")["id"],
            "principal": self.draw_amount(data, index, currency),
            "currency": currency,
        }
        self.submit_payment("investment", customer, "/v1/investments", body)

    def list_active_investments(self):
        return self.list_rows(Investment, Investment.status == InvestmentStatus.ACTIVE)

    @precondition(list_active_investments)
    @rule(data=st.data())
    def withdraw_investment(self, data):
        investment = self.draw_item(data, self.list_active_investments())
        path = f"/v1/investments/{investment.id}/withdraw"
        self.submit_payment("early withdrawal", self.get_customer(investment.user_id), path, {})

    def list_customers_without_loan(self):
        borrower_ids = {loan.user_id for loan in self.list_rows(Loan, IS_ACTIVE_LOAN)}
        return [customer for customer in self.customers if customer.id not in borrower_ids]

    @precondition(list_customers_without_loan)
    @rule(data=st.data(), principal=naira_values, tenor_days=st.sampled_from([14, 90]))
    def request_loan(self, data, principal, tenor_days):
        customer = self.draw_item(data, self.list_customers_without_loan())
        body = {"principalNgn": f"{principal:f}", "tenorDays": tenor_days}
        self.submit_payment("loan", customer, "/v1/loans", body)

    def list_unpaid_loans(self):
        return [loan for loan in self.list_rows(Loan) if loan.outstanding]

    @precondition(list_unpaid_loans)
    @rule(data=st.data(), amount=naira_values)
    def repay_loan(self, data, amount):
        loan = self.draw_item(data, self.list_unpaid_loans())
        body = {"loanId": str(loan.id), "amount": f"{min(amount, loan.outstanding):f}"}
        customer = self.get_customer(loan.user_id)
        self.submit_payment("repayment", customer, "/v1/loan-repayments", body)

    def _submit_withdrawal(self, label, index, **fields):
        customer = self.customers[index]
        body = {"bankAccountId": self.bank_account_ids[index], **fields}
        self.submit_payment(label, customer, "/v1/withdrawals", body)
