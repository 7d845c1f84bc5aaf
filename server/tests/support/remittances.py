import json
from decimal import Decimal

from sqlmodel import select

from canji.integrations.paypal.resources import EventType
from canji.products.remittances.models import RemittanceTransfer
from dev.fakes.paypal_events import create_payment_event


class PayPalDriver:
    """Makes payments at the fake and posts their events to the webhook route."""

    def __init__(self, client, environment):
        self.client = client
        self.environment = environment
        self.gateway = environment.paypal_gateway

    def create_capture(self, custom_id, amount="100", **options):
        return self.gateway.create_payment(
            Decimal(amount), custom_id=custom_id, payer_name="Ngozi Eze", **options
        ).id

    def create_event(self, capture_id, name="COMPLETED", refund_amount=None):
        return create_payment_event(
            self.gateway,
            capture_id,
            EventType(f"PAYMENT.CAPTURE.{name}"),
            now=self.environment.clock.get_time(),
            refund_amount=refund_amount and Decimal(refund_amount),
        )

    def post_event(self, event):
        body = json.dumps(event).encode()
        headers = self.gateway.build_webhook_headers(body)
        return self.client.post("/webhooks/paypal", content=body, headers=headers)

    def send_event(self, capture_id, name="COMPLETED", refund_amount=None):
        self.post_event(self.create_event(capture_id, name, refund_amount)).raise_for_status()

    def send_payment(self, custom_id, amount="100", name="COMPLETED", **options):
        capture_id = self.create_capture(custom_id, amount, **options)
        self.send_event(capture_id, name)
        return capture_id

    def simulate_event(self, capture_id, event, **fields):
        """Change a payment through the simulator. With webhook="lost", no event is delivered."""
        path = f"/dev/paypal/payments/{capture_id}/events"
        self.client.post(path, json={"event": event, **fields}).raise_for_status()

    def load_transfer(self, capture_id):
        query = select(RemittanceTransfer).where(RemittanceTransfer.paypal_ref == capture_id)
        with self.environment.dependencies.begin_read() as uow:
            return uow.session.exec(query).one()


def get_handle(customer):
    return customer.get("/v1/remittance-profile").json()["handle"]


def list_transfers(customer):
    return customer.get("/v1/remittances").json()["items"]


def list_statuses(customer):
    return [transfer["status"] for transfer in list_transfers(customer)]


def enable_conversion(customer):
    customer.request("PATCH", "/v1/remittance-profile", json={"convertToNgn": True})
