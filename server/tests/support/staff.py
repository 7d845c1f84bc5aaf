import re

from fastapi.testclient import TestClient
from sqlmodel import select

from canji.back_office.audit.models import AuditEntry
from dev.routes.staff import create_login, get_login


class Staff:
    """A new staff member in a browser of their own."""

    def __init__(self, client, base_url="http://testserver"):
        self.browser = TestClient(client.app, base_url=base_url, follow_redirects=False)
        self.environment = client.app.state.environment
        self.email = create_login(self.environment).email

    def get_login(self):
        return get_login(self.environment, self.email).model_dump()

    def sign_in(self, path="/sign-in", **fields):
        return self.post(path, **self.get_login() | fields)

    def get(self, path, **params):
        return self.browser.get(f"/admin{path}", params=params or None)

    def get_csrf_token(self):
        return re.search(r'name="csrf_token" value="(\w+)"', self.get("/sign-in").text)[1]

    def post(self, path, **fields):
        return self.browser.post(
            f"/admin{path}", data={"csrf_token": self.get_csrf_token()} | fields
        )

    def post_decision(self, path, action, subject_id, note="Checked", **fields):
        return self.post(
            f"{path}?selected={subject_id}",
            action=action,
            subject_id=subject_id,
            note=note,
            **fields,
        )

    def decide_customer(self, action, customer, **fields):
        path = f"/customers/{customer.id}"
        return self.post(path, action=action, subject_id=customer.id, note="Checked", **fields)

    def list_row_titles(self, path, **params):
        """Return the first cell of each row of the page's table."""
        return re.findall(r'class="row-link"[^>]*>([^<]*)', self.get(path, **params).text)


def create_signed_in_staff(client):
    staff = Staff(client)
    assert staff.sign_in().status_code == 303
    return staff


def list_audit_entries(environment):
    with environment.dependencies.begin_read() as uow:
        return uow.session.exec(select(AuditEntry).order_by(AuditEntry.id)).all()
