from uuid import UUID

from canji.core.schemas import ApiModel


class UploadResponse(ApiModel):
    id: UUID
    file_name: str
    content_type: str
    size_bytes: int


class UploadLimitsResponse(ApiModel):
    max_bytes: int
    content_types: list[str]
