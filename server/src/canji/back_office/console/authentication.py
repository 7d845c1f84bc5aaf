"""The console's cookie, and the FastAPI dependencies that check it.

Before sign-in the cookie holds a random value and afterwards the session token. The CSRF token is
a keyed digest of the cookie, so the sign-in form is protected like every other.
"""

import hmac
from typing import Annotated
from urllib.parse import urlsplit

from fastapi import Depends, Request, Response

from canji.back_office.staff.models import StaffMember
from canji.back_office.staff.sessions import authenticate_staff_token
from canji.core.errors import ApiError, ErrorCode
from canji.core.settings import Settings
from canji.dependencies import AppDependencies, Dependencies

CONSOLE_PATH = "/admin"
COOKIE_NAME = "canji-staff"
# Browsers accept a cookie with this prefix only from a secure origin, and never from a subdomain.
SECURE_COOKIE_NAME = f"__Host-{COOKIE_NAME}"


def _is_cookie_secure(settings: Settings) -> bool:
    """False only if public_url is on http://localhost, where Safari drops a Secure cookie."""
    url = urlsplit(settings.public_url)
    return (url.scheme, url.hostname) != ("http", "localhost")


def _get_cookie_name(settings: Settings) -> str:
    return SECURE_COOKIE_NAME if _is_cookie_secure(settings) else COOKIE_NAME


async def get_cookie_token(request: Request, dependencies: AppDependencies) -> str:
    return request.cookies.get(_get_cookie_name(dependencies.settings), "")


CookieToken = Annotated[str, Depends(get_cookie_token)]


def set_token_cookie(response: Response, settings: Settings, token: str) -> None:
    response.set_cookie(
        _get_cookie_name(settings),
        token,
        secure=_is_cookie_secure(settings),
        httponly=True,
        samesite="lax",
    )


def compute_csrf_token(dependencies: Dependencies, cookie_token: str) -> str:
    return dependencies.secret_hasher.compute_digest(f"csrf:{cookie_token}")


async def get_current_staff_member(
    cookie_token: CookieToken, dependencies: AppDependencies
) -> StaffMember:
    return await dependencies.run_read(lambda uow: authenticate_staff_token(uow, cookie_token))


CurrentStaffMember = Annotated[StaffMember, Depends(get_current_staff_member)]


async def read_verified_form(
    request: Request, cookie_token: CookieToken, dependencies: AppDependencies
) -> dict[str, str]:
    """Return the fields of a POST. Raises signature_invalid for a wrong CSRF token."""
    if request.method != "POST":
        return {}
    form = await request.form(max_files=0)
    # A browser counts a line break as one character for maxlength, but submits two.
    fields = {name: str(value).replace("\r\n", "\n") for name, value in form.items()}
    submitted_token = fields.pop("csrf_token", "").encode(errors="replace")
    expected_token = compute_csrf_token(dependencies, cookie_token).encode()
    if not hmac.compare_digest(submitted_token, expected_token):
        raise ApiError(ErrorCode.SIGNATURE_INVALID, "csrf_token does not match the cookie")
    return fields


VerifiedForm = Annotated[dict[str, str], Depends(read_verified_form)]
