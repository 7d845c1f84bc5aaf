import re
import unicodedata
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from canji.core.schemas import ApiModel, DecimalString, Label
from canji.integrations.identity.protocol import IdNumberType
from canji.money.identity.models import IdentityDocumentStatus, IdentityDocumentType

ID_NUMBER_LENGTH = 11


def normalize_id_number(value: str) -> str:
    digits = re.sub(r"[\s-]", "", value)
    if not (len(digits) == ID_NUMBER_LENGTH and digits.isascii() and digits.isdecimal()):
        raise ValueError(f"idNumber must have {ID_NUMBER_LENGTH} digits")
    return digits


def normalize_legal_name(value: str) -> str:
    words = unicodedata.normalize("NFC", value).split()
    if len(words) < 2:
        raise ValueError("legalName must have a first name and a surname")
    return " ".join(words)


class IdentityVerificationRequest(ApiModel):
    legal_name: Annotated[Label, AfterValidator(normalize_legal_name)]
    date_of_birth: date
    id_type: IdNumberType
    id_number: Annotated[str, AfterValidator(normalize_id_number)]


class IdentityDocumentRequest(ApiModel):
    document_type: IdentityDocumentType
    upload_id: UUID


class IdentityRecordResponse(ApiModel):
    id_type: IdNumberType
    id_number_last_digits: str


class IdentityDocumentResponse(ApiModel):
    id: UUID
    document_type: IdentityDocumentType
    status: IdentityDocumentStatus
    rejection_reason: str | None
    created_at: datetime


class TierResponse(ApiModel):
    kyc_tier: int
    daily_limit_ngn: DecimalString
    max_loan_limit_ngn: DecimalString
    remittance_hold_threshold_usd: DecimalString


class IdentityResponse(ApiModel):
    kyc_tier: int
    remaining_daily_limit_ngn: DecimalString
    record: IdentityRecordResponse | None
    latest_document: IdentityDocumentResponse | None
    tiers: list[TierResponse]
    remittance_hold_window_days: int
