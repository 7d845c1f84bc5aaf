import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, Query, Response, status
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import RedirectResponse

from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import describe_staff_member, record_audit_entry
from canji.back_office.console.authentication import (
    CONSOLE_PATH,
    CookieToken,
    VerifiedForm,
    compute_csrf_token,
    set_token_cookie,
)
from canji.back_office.console.decisions import parse_form
from canji.back_office.console.templating import render_template
from canji.back_office.staff.service import find_staff_member
from canji.back_office.staff.sessions import revoke_staff_token
from canji.back_office.staff.sign_in import StaffSignIn, redeem_totp_code, verify_staff_password
from canji.core.errors import ApiError
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies, Dependencies
from canji.web.client_address import CLIENT_ADDRESS_LIMIT

router = APIRouter()

EMAIL_RATE_LIMIT = "10/15 minutes"

# Only a console path is accepted, so that the page cannot redirect to another site.
NextPath = Annotated[str, Query(alias="next", pattern=f"^{CONSOLE_PATH}/")]


@router.get("/sign-in")
def render_sign_in(cookie_token: CookieToken, dependencies: AppDependencies) -> Response:
    cookie_token = cookie_token or secrets.token_urlsafe()
    response = _render_form(dependencies, cookie_token)
    set_token_cookie(response, dependencies.settings, cookie_token)
    return response


@router.post("/sign-in", dependencies=[CLIENT_ADDRESS_LIMIT])
async def sign_in_staff(
    form: VerifiedForm,
    cookie_token: CookieToken,
    dependencies: AppDependencies,
    next_path: NextPath = f"{CONSOLE_PATH}/",
) -> Response:
    try:
        sign_in = parse_form(StaffSignIn, form)
        await run_in_threadpool(
            dependencies.rate_limiter.enforce_limit,
            EMAIL_RATE_LIMIT,
            scope="staff_email",
            key=sign_in.email,
        )
        session_token = await _start_session(dependencies, sign_in)
    except ApiError as error:
        return _render_form(dependencies, cookie_token, form.get("email", ""), error)
    response = RedirectResponse(next_path, status.HTTP_303_SEE_OTHER)
    set_token_cookie(response, dependencies.settings, session_token)
    return response


@router.post("/sign-out")
def sign_out_staff(
    _form: VerifiedForm, cookie_token: CookieToken, dependencies: AppDependencies
) -> Response:
    with dependencies.begin_write() as uow:
        revoke_staff_token(uow, cookie_token)
    return RedirectResponse(f"{CONSOLE_PATH}/sign-in", status.HTTP_303_SEE_OTHER)


async def _start_session(dependencies: Dependencies, sign_in: StaffSignIn) -> str:
    async with _audit_failure(dependencies, sign_in.email, note="Wrong password"):
        staff_member = await verify_staff_password(dependencies, sign_in)

    def create_audited_session(uow: UnitOfWork) -> str:
        token = redeem_totp_code(uow, dependencies.secret_hasher, staff_member, sign_in.code)
        subject = describe_staff_member(staff_member)
        record_audit_entry(
            uow, staff_member_id=staff_member.id, action=AuditAction.SIGN_IN, subject=subject
        )
        return token

    cause = "wrong or used code" if staff_member.is_active else "disabled account"
    async with _audit_failure(dependencies, sign_in.email, note=f"Right password, {cause}"):
        return await dependencies.run_write(create_audited_session)


@asynccontextmanager
async def _audit_failure(
    dependencies: Dependencies, email: str, *, note: str
) -> AsyncIterator[None]:
    """An unknown email gets no entry, because nothing limits their number or deletes them."""

    def record_failure(uow: UnitOfWork) -> None:
        if member := find_staff_member(uow, email):
            record_audit_entry(
                uow,
                staff_member_id=member.id,
                action=AuditAction.FAIL_SIGN_IN,
                subject=describe_staff_member(member),
                note=note,
            )

    try:
        yield
    except ApiError:
        await dependencies.run_write(record_failure)
        raise


def _render_form(
    dependencies: Dependencies, cookie_token: str, email: str = "", error: ApiError | None = None
) -> Response:
    csrf_token = compute_csrf_token(dependencies, cookie_token)
    return render_template(
        "sign_in.html",
        {"csrf_token": csrf_token, "email": email, "error": error},
        error.code.http_status if error else status.HTTP_200_OK,
    )
