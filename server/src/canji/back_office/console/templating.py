from collections.abc import Mapping

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from canji.back_office.approvals.service import LARGE_PAYOUT_NGN
from canji.back_office.console.authentication import CONSOLE_PATH
from canji.back_office.console.formatting import (
    format_abbreviated_naira,
    format_date,
    format_duration,
    format_paypal_amount,
    format_short_date,
    format_timestamp,
)
from canji.back_office.console.labels import describe_error, get_label, get_request_label, get_tone
from canji.back_office.console.navigation import SECTIONS, SECTIONS_BY_GROUP
from canji.back_office.console.queues import MAX_EXACT_COUNT
from canji.back_office.treasury.holding_names import (
    describe_difference,
    get_provider_label,
    get_provider_name,
)
from canji.core.assets import ASSETS
from canji.core.contacts import format_phone
from canji.core.money import format_amount, format_exact_amount
from canji.core.schemas import MAX_LABEL_LENGTH, MAX_MESSAGE_LENGTH

environment = Environment(
    loader=PackageLoader("canji.back_office.console"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(
    amount=format_exact_amount,
    abbreviated_naira=format_abbreviated_naira,
    date=format_date,
    day=format_short_date,
    difference_text=describe_difference,
    duration=format_duration,
    error_text=describe_error,
    label=get_label,
    paypal_amount=format_paypal_amount,
    phone=format_phone,
    provider_label=get_provider_label,
    provider_name=get_provider_name,
    request_label=get_request_label,
    short_amount=format_amount,
    timestamp=format_timestamp,
    tone=get_tone,
)
environment.globals.update(
    ASSETS=ASSETS,
    CONSOLE_PATH=CONSOLE_PATH,
    LARGE_PAYOUT_NGN=LARGE_PAYOUT_NGN,
    MAX_EXACT_COUNT=MAX_EXACT_COUNT,
    MAX_LABEL_LENGTH=MAX_LABEL_LENGTH,
    MAX_MESSAGE_LENGTH=MAX_MESSAGE_LENGTH,
    SECTIONS=SECTIONS,
    SECTIONS_BY_GROUP=SECTIONS_BY_GROUP,
)


def render_template(name: str, values: Mapping[str, object], status_code: int) -> HTMLResponse:
    return HTMLResponse(environment.get_template(name).render(values), status_code)
