from datetime import date
from typing import Annotated

from pydantic import Field

from canji.core.assets import AssetCode
from canji.core.schemas import ApiModel

# The bounds keep time zone arithmetic inside the range of datetime.
StatementDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(9998, 12, 31))]


class StatementRequest(ApiModel):
    """Both dates are Africa/Lagos days, and both are included."""

    from_date: StatementDate
    to_date: StatementDate
    asset_code: AssetCode | None = None


class StatementResponse(ApiModel):
    file_name: str
    csv: str
