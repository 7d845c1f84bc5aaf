from canji.accounts.users.service import lock_user
from tests.support.queue_items import create_ticket
from tests.support.remittances import get_handle
from tests.support.users import mark_user_deleted


def list_texts(client, environment, destination):
    environment.run_due_jobs()
    return [
        item["text"]
        for item in client.get("/dev/messages", params={"to": destination}).json()["items"]
    ]


def answer_after_deletion(client, environment, customer):
    ticket_id = create_ticket(environment, customer)
    mark_user_deleted(environment, customer)
    client.post(f"/dev/tickets/{ticket_id}/answer", json={"body": "We found it."})


def test_support_reply_is_emailed(client, environment, customer):
    answer_after_deletion(client, environment, customer)

    [text] = list_texts(client, environment, customer.email)
    assert text == (
        "About “Missing money”:\n\nWe found it.\n\n"
        "Your Canji account is closed, so write to us at support@canji.example."
    )


def test_unverified_address_is_replaced_by_sms(client, environment, customer):
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, customer.id).email_verified = False

    answer_after_deletion(client, environment, customer)

    assert list_texts(client, environment, customer.email) == []
    assert list_texts(client, environment, customer.phone) == [
        "Canji support has replied. Write to support@canji.example for the details."
    ]


def test_late_money_is_emailed(client, environment, customer):
    handle = get_handle(customer)
    mark_user_deleted(environment, customer)

    client.post("/dev/paypal/payments", json={"reference": handle, "amount": "100"})

    [text] = list_texts(client, environment, customer.email)
    assert text.startswith("We’re holding $95.30 that arrived after you closed your account.")
