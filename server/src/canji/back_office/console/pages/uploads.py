from uuid import UUID

from fastapi import APIRouter, Response

from canji.accounts.uploads.models import Upload
from canji.accounts.uploads.responses import build_file_response
from canji.core.rows import get_unscoped_row
from canji.dependencies import AppDependencies

router = APIRouter(prefix="/uploads")


@router.get("/{upload_id}")
def download_customer_upload(upload_id: UUID, dependencies: AppDependencies) -> Response:
    with dependencies.begin_read() as uow:
        return build_file_response(uow, get_unscoped_row(uow, Upload, upload_id))
