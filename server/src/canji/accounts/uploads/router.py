from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.uploads import service
from canji.accounts.uploads.models import Upload
from canji.accounts.uploads.responses import build_file_response
from canji.accounts.uploads.schemas import UploadLimitsResponse, UploadResponse
from canji.accounts.uploads.upload_route import UploadRoute
from canji.accounts.users.ownership import get_row
from canji.dependencies import AppDependencies

UPLOAD_RATE_LIMIT = "30/day"
CONTENT_TYPES = list(service.EXTENSION_BY_CONTENT_TYPE)

router = APIRouter()


@router.get("/upload-limits")
async def get_upload_limits(_user: CurrentUser) -> UploadLimitsResponse:
    return UploadLimitsResponse(max_bytes=service.MAX_UPLOAD_BYTES, content_types=CONTENT_TYPES)


def create_upload(
    file: UploadFile, user: CurrentUser, dependencies: AppDependencies
) -> UploadResponse:
    content = file.file.read()
    with (
        dependencies.rate_limiter.count_attempt(
            UPLOAD_RATE_LIMIT, scope="uploads", key=str(user.id)
        ),
        dependencies.begin_write() as uow,
    ):
        upload = service.store_upload(
            uow, user_id=user.id, file_name=file.filename or "", content=content
        )
    return UploadResponse.model_validate(upload)


router.add_api_route("/uploads", create_upload, methods=["POST"], route_class_override=UploadRoute)


@router.get(
    "/uploads/{upload_id}",
    response_class=Response,
    responses={200: {"content": {content_type: {} for content_type in CONTENT_TYPES}}},
)
def download_upload(upload_id: UUID, user: CurrentUser, dependencies: AppDependencies) -> Response:
    with dependencies.begin_read() as uow:
        upload = get_row(uow, Upload, upload_id, user_id=user.id)
        return build_file_response(uow, upload)
