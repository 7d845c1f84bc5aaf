from fastapi import APIRouter

from canji.accounts.consents.schemas import ConsentRequest, OperatorResponse
from canji.accounts.consents.service import record_consent
from canji.accounts.sessions.authentication import CurrentSession
from canji.accounts.users.schemas import UserResponse, build_user_response
from canji.accounts.users.service import lock_user
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.dependencies import AppDependencies

router = APIRouter(tags=[Topic.OPERATOR])


@router.get("/operator")
async def get_operator(dependencies: AppDependencies) -> OperatorResponse:
    """The route is public, because sign-up links to the terms."""
    settings = dependencies.settings
    return OperatorResponse(
        legal_name=settings.operator_legal_name,
        address=settings.operator_address,
        licence=settings.operator_licence,
        terms_url=settings.terms_url,
        privacy_url=settings.privacy_url,
        terms_version=settings.terms_version,
    )


@router.post("/consents", tags=[Topic.PROFILE, Topic.APP_VERSION])
def accept_terms(
    body: ConsentRequest, current_session: CurrentSession, dependencies: AppDependencies
) -> UserResponse:
    """Any version but the current one gets terms_changed."""
    current_version = dependencies.settings.terms_version
    if body.terms_version != current_version:
        message = f"terms_version differs from current_version={current_version}"
        raise ApiError(ErrorCode.TERMS_CHANGED, message)
    with dependencies.begin_write() as uow:
        user = lock_user(uow, current_session.user.id)
        record_consent(uow, user)
        return build_user_response(user, uow.now)
