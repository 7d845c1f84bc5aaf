import re

from fastapi.testclient import TestClient
from sqlmodel import select

from canji.back_office.approvals.models import ApprovalRequest
from canji.back_office.audit.models import AuditEntry
from canji.back_office.audit.service import IS_DECISION
from canji.back_office.staff.roles import StaffRole
from canji.back_office.staff.service import find_staff_member
from dev.routes.staff import create_login, get_login


class Staff:
    """A new staff member in a browser of their own."""

    def __init__(self, client, base_url="http://testserver", role="admin"):
        self.browser = TestClient(client.app, base_url=base_url, follow_redirects=False)
        self.environment = client.app.state.environment
        self.email = create_login(self.environment, StaffRole(role)).email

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

    def decide_contact(self, action, customer, identity_check="video_call", **fields):
        path = f"/customers/{customer.id}/recovery?tab=contacts"
        fields |= {"identity_check": identity_check, "note": "Checked"}
        return self.post(path, action=action, subject_id=customer.id, **fields)

    def review_request(self, action="grant_approval"):
        """Approve or decline the latest approval request."""
        request_id = list_approval_requests(self.environment)[-1].id
        return self.post_decision("/approvals", action, request_id, note="Seen")

    def get_id(self):
        with self.environment.dependencies.begin_read() as uow:
            return find_staff_member(uow, self.email).id

    def list_row_titles(self, path, **params):
        """Return the first cell of each row of the page's table."""
        return re.findall(r'class="row-link"[^>]*>([^<]*)', self.get(path, **params).text)


def create_signed_in_staff(client, role="admin"):
    staff = Staff(client, role=role)
    assert staff.sign_in().status_code == 303
    return staff


def approve_latest_request(client):
    """Give the second approval as another admin."""
    return create_signed_in_staff(client).review_request()


def list_approval_requests(environment):
    with environment.dependencies.begin_read() as uow:
        return uow.session.exec(select(ApprovalRequest).order_by(ApprovalRequest.id)).all()


def list_audit_entries(environment, condition=IS_DECISION):
    with environment.dependencies.begin_read() as uow:
        return uow.session.exec(select(AuditEntry).where(condition).order_by(AuditEntry.id)).all()


def list_access_entries(environment):
    return list_audit_entries(environment, ~IS_DECISION)
