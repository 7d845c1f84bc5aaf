from datetime import date
from typing import Annotated

from pydantic import Field, WithJsonSchema

from canji.core.assets import AssetCode
from canji.core.schemas import ApiModel, DisplayText
from canji.reporting.documents.schemas import DocumentField

# The bounds keep time zone arithmetic inside the range of datetime.
MIN_YEAR = 1970
MAX_YEAR = 9998
StatementDate = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))]


class StatementRequest(ApiModel):
    """Both dates are Africa/Lagos days, and both are included."""

    from_date: StatementDate
    to_date: StatementDate
    asset_code: AssetCode | None = None


class StatementResponse(ApiModel):
    file_name: str
    # The UTF-8 of a CsvBuffer, which is serialized as a JSON string.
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
