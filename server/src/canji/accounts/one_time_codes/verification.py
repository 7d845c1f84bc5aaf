from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from canji.accounts.one_time_codes.models import CodePurpose, OneTimeCode
from canji.accounts.one_time_codes.schemas import CodeAttempt
from canji.accounts.one_time_codes.service import get_open_code, has_expired, lock_open_code
from canji.accounts.users.models import User
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies

MAX_ATTEMPT_COUNT = 5

ResultT = TypeVar("ResultT")


async def execute_with_code(
    dependencies: Dependencies,
    attempt: CodeAttempt,
    *,
    purpose: CodePurpose,
    user_id: UUID | None,
    write_change: Callable[[UnitOfWork, User, OneTimeCode], ResultT],
) -> ResultT:
    """Check and close a code, then call write_change with its locked user.

    With user_id=None the code identifies the user. If write_change raises, the code stays usable.
    Raises code_incorrect and code_expired.
    """
    stored_code = await dependencies.run_read(lambda uow: get_open_code(uow, attempt.code_id))
    if stored_code.purpose is not purpose or user_id not in (None, stored_code.user_id):
        raise ApiError(ErrorCode.CODE_EXPIRED, f"code_id is not valid for purpose={purpose}")
    # The comparison is too slow to run under the lock, where the attempt is counted.
    is_match = await dependencies.secret_hasher.verify_secret(attempt.code, stored_code.code_hash)

    def write_if_correct(uow: UnitOfWork) -> ResultT | ApiError:
        code, user = lock_open_code(uow, attempt.code_id)
        if code.failed_attempt_count >= MAX_ATTEMPT_COUNT:
            raise ApiError(ErrorCode.CODE_EXPIRED, "code has attempts_left=0", attempts_left=0)
        if has_expired(code, uow.now):
            raise ApiError(ErrorCode.CODE_EXPIRED, "code has expired")
        if user is None or not is_match:
            return _record_failed_attempt(code)
        code.is_closed = True
        return write_change(uow, user, code)

    result = await dependencies.run_write(write_if_correct)
    if isinstance(result, ApiError):
        raise result
    return result


def _record_failed_attempt(code: OneTimeCode) -> ApiError:
    """Return code_incorrect instead of raising it, so that the count is committed."""
    code.failed_attempt_count += 1
    attempts_left = MAX_ATTEMPT_COUNT - code.failed_attempt_count
    message = f"code is incorrect: attempts_left={attempts_left}"
    return ApiError(ErrorCode.CODE_INCORRECT, message, attempts_left=attempts_left)
