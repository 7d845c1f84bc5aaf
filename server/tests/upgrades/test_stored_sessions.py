from datetime import timedelta

from tests.support.accounts import get_session_id


def test_stored_session_is_renewed_by_use(customer, environment):
    statuses = []
    for _ in range(2):
        environment.clock.advance_time(timedelta(days=20))
        statuses.append(customer.get("/v1/me").status_code)

    assert statuses == [200, 200]


def test_stored_passkey_names_the_device_that_created_it(customer):
    [passkey] = customer.get("/v1/passkeys").json()["items"]

    assert passkey["sessionIds"] == [get_session_id(customer)]
