from typing import Literal

from canji.core.schemas import ApiModel
from canji.reporting.documents.schemas import DocumentField


class ReceiptContent(ApiModel):
    """The texts of a shared receipt. They are stored, so a new field needs a default."""

    amount: str
    time: str
    fields: list[DocumentField]


class ReceiptStatus(ApiModel):
    label: str
    tone: Literal["success", "warning", "danger"]
    explanation: str


class SharedReceiptResponse(ApiModel):
    content: ReceiptContent
    # status is the present status, which can differ from the one on the image.
    status: ReceiptStatus
