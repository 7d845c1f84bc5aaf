import re
from datetime import timedelta

import pyotp
import pytest
from typer.testing import CliRunner

from canji.cli import app
from tests.support.staff import Staff, list_audit_entries

PASSWORD = "correct horse battery"


@pytest.fixture
def run_command(environment, monkeypatch):
    monkeypatch.setattr("canji.cli.load_settings", lambda _: environment.dependencies.settings)

    def invoke_with_password(*arguments, password=PASSWORD):
        return CliRunner().invoke(app, ["staff", *arguments], input=f"{password}\n{password}\n")

    return invoke_with_password


def compute_code(environment, result):
    totp = pyotp.parse_uri(re.search(r"otpauth://\S+", result.output)[0])
    return totp.at(environment.clock.get_time())


def test_created_account_signs_in_with_printed_key(client, environment, run_command):
    result = run_command("create", "Kemi@Example.com", "--name", "Kemi Adebayo", "--role", "admin")

    code = compute_code(environment, result)
    response = Staff(client).sign_in(email="kemi@example.com", password=PASSWORD, code=code)

    assert response.status_code == 303


def test_create_refuses_short_password(run_command):
    result = run_command(
        "create", "kemi@example.com", "--name", "Kemi", "--role", "admin", password="elevenchars"
    )

    assert (result.exit_code, result.stderr) == (1, "password is shorter than min_length=12\n")


def test_create_refuses_malformed_email(run_command):
    assert run_command("create", "kemi", "--name", "Kemi", "--role", "admin").exit_code == 2


def test_create_refuses_duplicate_email(staff, run_command):
    result = run_command("create", staff.email, "--name", "Kemi", "--role", "admin")

    assert result.stderr == f"a staff member already has email={staff.email}\n"


def test_disable_revokes_session_and_refuses_sign_in(staff, environment, run_command):
    run_command("disable", staff.email)
    environment.clock.advance_time(timedelta(seconds=30))

    assert staff.get("/").status_code == 303
    assert staff.sign_in().status_code == 403


def test_reset_revokes_session_and_replaces_credentials(staff, environment, run_command):
    code = compute_code(environment, run_command("reset", staff.email))

    assert staff.get("/").status_code == 303
    assert staff.sign_in(code=code).status_code == 403
    assert staff.sign_in(password=PASSWORD, code=code).status_code == 303


def test_set_role_applies_to_an_open_session(staff, run_command):
    run_command("set-role", staff.email, "support")

    assert staff.get("/staff").status_code == 403


def test_every_command_is_audited(staff, environment, run_command):
    run_command("create", "kemi@example.com", "--name", "Kemi", "--role", "finance")
    run_command("set-role", "kemi@example.com", "admin")
    run_command("reset", "kemi@example.com")
    run_command("disable", "kemi@example.com")

    assert [(row.action, row.subject_description) for row in list_audit_entries(environment)] == [
        ("create_staff", "kemi@example.com, finance"),
        ("change_role", "kemi@example.com, admin"),
        ("reset_staff", "kemi@example.com, admin"),
        ("disable_staff", "kemi@example.com, admin"),
    ]
    assert staff.get("/audit-log").text.count("Command line") == 4
