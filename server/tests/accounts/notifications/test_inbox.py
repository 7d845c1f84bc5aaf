import pytest

from tests.support.notifications import list_notifications, send_notification
from tests.support.responses import get_error


@pytest.fixture
def customer(environment, create_customer):
    customer = create_customer()
    send_notification(environment, customer, "First")
    send_notification(environment, customer, "Second")
    return customer


def get_unread_count(customer):
    return customer.get("/v1/notifications/unread-count").json()["unreadCount"]


def get_read_path(notification):
    return f"/v1/notifications/{notification['id']}/read"


def test_transaction_notification_includes_its_transaction(create_customer):
    customer = create_customer(BTC="0.01")

    transaction = list_notifications(customer)[0]["transaction"]

    assert (transaction["type"], transaction["assetCode"]) == ("receive", "BTC")


def test_mark_read_changes_one_notification(customer):
    customer.post(get_read_path(list_notifications(customer)[0]))

    assert [(item["title"], item["isRead"]) for item in list_notifications(customer)] == [
        ("Second", True),
        ("First", False),
    ]
    assert get_unread_count(customer) == 1


def test_mark_all_read_changes_only_own_inbox(environment, create_customer, customer):
    other_customer = create_customer()
    send_notification(environment, other_customer)

    customer.post("/v1/notifications/read")

    assert (get_unread_count(customer), get_unread_count(other_customer)) == (0, 1)


def test_notification_of_another_user_is_not_found(create_customer, customer):
    response = create_customer().post(get_read_path(list_notifications(customer)[0]))

    assert get_error(response) == (404, "not_found")
