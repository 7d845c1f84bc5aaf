from uuid import UUID

from fastapi import APIRouter, Response
from sqlmodel import col

from canji.accounts.uploads.models import Upload
from canji.accounts.uploads.responses import build_file_response
from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.navigation import SECTIONS
from canji.core.rows import get_unscoped_row, has_row
from canji.core.unit_of_work import UnitOfWork
from canji.money.identity.models import IdentityDocument

router = APIRouter(prefix="/uploads")


@router.get("/{upload_id}")
def download_customer_upload(upload_id: UUID, context: CurrentPageContext) -> Response:
    """A file is open to the roles of the section that shows it."""
    with context.dependencies.begin_read() as uow:
        upload = get_unscoped_row(uow, Upload, upload_id)
        section = SECTIONS["documents" if _is_identity_document(uow, upload) else "tickets"]
        context.require_roles(section.roles)
        response = build_file_response(uow, upload)
    subject = AuditSubject(upload.id, upload.user_id, upload.file_name)
    context.record_access(AuditAction.VIEW_DOCUMENT, subject)
    return response


def _is_identity_document(uow: UnitOfWork, upload: Upload) -> bool:
    return has_row(
        uow,
        col(IdentityDocument.user_id) == upload.user_id,
        col(IdentityDocument.upload_id) == upload.id,
    )
