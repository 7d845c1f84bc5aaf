def request_loan(customer, principal="20000", tenor_days=30, **options):
    body = {"principalNgn": principal, "tenorDays": tenor_days}
    return customer.post_payment("/v1/loans", body, **options)


def create_disbursed_loan(customer, principal="20000", tenor_days=30):
    """Apply, approve, and return the loan's id."""
    loan_id = request_loan(customer, principal, tenor_days).json()["id"]
    customer.client.post(f"/dev/loans/{loan_id}/approve").raise_for_status()
    return loan_id


def get_loan(customer, loan_id):
    return customer.get(f"/v1/loans/{loan_id}").json()


def get_eligibility(customer):
    return customer.get("/v1/loan-eligibility").json()


def request_repayment(customer, loan_id, amount):
    return customer.post_payment("/v1/loan-repayments", {"loanId": loan_id, "amount": amount})
