from base64 import b64encode

from canji.core.schemas import ApiModel, DisplayText


class DocumentField(ApiModel):
    label: DisplayText
    value: DisplayText


class DocumentResponse(ApiModel):
    file_name: str
    mime_type: str
    content_base64: str
    # verification_url is the page that the document's QR code opens.
    verification_url: str


def list_fields(values_by_label: dict[str, str | None]) -> list[DocumentField]:
    """Omits each label that has no value."""
    return [
        DocumentField(label=label, value=value) for label, value in values_by_label.items() if value
    ]


def build_document_response(
    content: bytes, *, file_name: str, mime_type: str, verification_url: str
) -> DocumentResponse:
    return DocumentResponse(
        file_name=file_name,
        mime_type=mime_type,
        content_base64=b64encode(content).decode(),
        verification_url=verification_url,
    )
