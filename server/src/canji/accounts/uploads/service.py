from pathlib import PureWindowsPath
from urllib.parse import unquote
from uuid import UUID

import puremagic

from canji.accounts.uploads.models import Upload, UploadContent
from canji.accounts.users.ownership import get_row
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork

MAX_UPLOAD_BYTES = 5 * 1024 * 1024
MAX_FILE_STEM_LENGTH = 100
EXTENSION_BY_CONTENT_TYPE = {"image/jpeg": ".jpg", "image/png": ".png", "application/pdf": ".pdf"}


def store_upload(uow: UnitOfWork, *, user_id: UUID, file_name: str, content: bytes) -> Upload:
    """Store content under its detected type. Raises payload_too_large and file_type_unsupported."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise ApiError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"size_bytes={len(content)} exceeds max_bytes={MAX_UPLOAD_BYTES}",
        )
    content_type = _detect_content_type(content)
    if content_type not in EXTENSION_BY_CONTENT_TYPE:
        raise ApiError(
            ErrorCode.FILE_TYPE_UNSUPPORTED,
            f"content_type={content_type} is not in {list(EXTENSION_BY_CONTENT_TYPE)}",
        )

    upload = Upload(
        user_id=user_id,
        file_name=_sanitize_file_stem(file_name) + EXTENSION_BY_CONTENT_TYPE[content_type],
        content_type=content_type,
        size_bytes=len(content),
        created_at=uow.now,
    )
    uow.insert_row(upload)
    uow.session.add(UploadContent(upload_id=upload.id, content=content))
    return upload


def attach_upload(uow: UnitOfWork, *, user_id: UUID, upload_id: UUID) -> Upload:
    """Exempt an upload from pruning. Call this before storing its id in another row.

    Raises not_found, also for another user's upload.
    """
    upload = get_row(uow, Upload, upload_id, user_id=user_id)
    upload.is_attached = True
    return upload


def _detect_content_type(content: bytes) -> str:
    try:
        return puremagic.from_string(content, mime=True)
    except (puremagic.PureError, ValueError):  # Unrecognized or empty content.
        return "application/octet-stream"


def _sanitize_file_stem(file_name: str) -> str:
    # React Native percent-encodes the name. PureWindowsPath splits on both kinds of slash.
    stem = "".join(filter(str.isprintable, PureWindowsPath(unquote(file_name)).stem))
    return stem[:MAX_FILE_STEM_LENGTH].strip() or "document"
