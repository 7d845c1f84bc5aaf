def get_plan(customer, name):
    plans = customer.get("/v1/investment-plans").json()["items"]
    return next(plan for plan in plans if plan["name"] == name)


def request_investment(customer, principal="500", plan_name="Steady", currency="USD", **fields):
    plan_id = get_plan(customer, plan_name)["id"]
    body = {"planId": plan_id, "principal": principal, "currency": currency, **fields}
    return customer.post_payment("/v1/investments", body)


def create_investment_path(customer, principal="500", plan_name="Steady", currency="USD"):
    investment = request_investment(customer, principal, plan_name, currency).json()
    return f"/v1/investments/{investment['id']}"
