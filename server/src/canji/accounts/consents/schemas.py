from canji.core.schemas import ApiModel
from canji.core.settings import TermsVersion


class OperatorResponse(ApiModel):
    legal_name: str | None
    address: str | None
    licence: str | None
    terms_url: str
    privacy_url: str
    terms_version: str


class ConsentRequest(ApiModel):
    terms_version: TermsVersion
