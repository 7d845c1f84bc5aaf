POSITION_FIELDS = ("averageCost", "unrealizedGain", "realizedGain", "feesPaid")
PERFORMANCE_FIELDS = ("startValue", "inflow", "outflow", "gain", "endValue")


def get_position_figures(customer, asset_code="BTC"):
    position = customer.get(f"/v1/positions/{asset_code}").json()
    return tuple(position[name] for name in POSITION_FIELDS)


def get_performance(customer, period="24h"):
    return customer.get("/v1/performance", period=period).json()


def get_performance_figures(customer, period="24h"):
    performance = get_performance(customer, period)
    return tuple(performance[name] for name in PERFORMANCE_FIELDS)


def set_base_currency(customer, base_currency):
    customer.request("PATCH", "/v1/me", json={"baseCurrency": base_currency}).raise_for_status()
