from typing import Annotated

from pydantic import Field, WithJsonSchema

from canji.core.assets import AssetCode
from canji.core.schemas import ApiModel, CalendarDate, DisplayText
from canji.reporting.documents.schemas import DocumentField


class StatementRequest(ApiModel):
    """Both dates are Africa/Lagos days, and both are included."""

    from_date: CalendarDate
    to_date: CalendarDate
    asset_code: AssetCode | None = None


class GainsReportRequest(ApiModel):
    # year is an Africa/Lagos calendar year, within the bounds of CalendarDate.
    year: int = Field(ge=1970, le=9998)


class StatementResponse(ApiModel):
    file_name: str
    # csv is the UTF-8 of a CsvBuffer, which is serialized as a JSON string.
    csv: Annotated[bytes, WithJsonSchema({"type": "string"})]


class SectionSummary(ApiModel):
    title: str
    totals: list[DocumentField]
    notes: list[str]


class StatementSummary(ApiModel):
    """The texts of a PDF, less its rows. They are stored, so a new field needs a default."""

    title: str
    period: str
    issue_time: str
    holder_name: DisplayText
    account: str | None
    sections: list[SectionSummary]
