from urllib.parse import quote

from fastapi import Response

from canji.accounts.uploads.models import Upload, UploadContent
from canji.core.unit_of_work import UnitOfWork


def build_file_response(uow: UnitOfWork, upload: Upload) -> Response:
    """Serve upload as a download that cannot run scripts. An <img> element can still show it.

    The caller has already authorized the request.
    """
    encoded_name = quote(upload.file_name, safe="")
    return Response(
        uow.session.get_one(UploadContent, upload.id).content,
        media_type=upload.content_type,
        headers={
            "Cache-Control": "private, no-store",
            "Content-Disposition": f"attachment; filename*=UTF-8''{encoded_name}",
            "Content-Security-Policy": "default-src 'none'; sandbox",
            "X-Content-Type-Options": "nosniff",
        },
    )
