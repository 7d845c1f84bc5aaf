from uuid import UUID

from fastapi import APIRouter, Response

from canji.core.rows import get_row
from canji.dependencies import AppDependencies
from canji.uploads.models import Upload
from canji.uploads.responses import build_file_response

router = APIRouter(prefix="/uploads")


@router.get("/{upload_id}")
def download_customer_upload(upload_id: UUID, dependencies: AppDependencies) -> Response:
    with dependencies.begin_read() as uow:
        return build_file_response(uow, get_row(uow, Upload, upload_id))
