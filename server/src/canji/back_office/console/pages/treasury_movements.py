import re
from decimal import Decimal
from typing import Annotated
from uuid import NAMESPACE_URL, uuid5

from fastapi import APIRouter, Response
from pydantic import PlainValidator
from pydantic_core import PydanticCustomError

from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject
from canji.back_office.console.actions import Action, Decision
from canji.back_office.console.context import CurrentPageContext
from canji.back_office.console.decisions import submit_decision
from canji.back_office.console.layout import render_page
from canji.back_office.console.rows import fetch_rows
from canji.back_office.staff.roles import StaffRole
from canji.back_office.treasury.holding_names import get_provider_label, get_provider_name
from canji.back_office.treasury.models import MovementKind, TreasuryMovement
from canji.back_office.treasury.movements import INFLOW_KINDS, OUTFLOW_KINDS, record_movement
from canji.core.assets import LEDGER_ASSET_CODES, Network, is_fiat
from canji.core.job_queue import JobName
from canji.core.money import ZERO, format_exact_amount
from canji.core.pagination import PageRequest
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.holdings import list_provider_holdings
from canji.money.ledger.models import AccountKey, LedgerAccount

router = APIRouter(prefix="/treasury/movements")

KIND_LABELS = {
    MovementKind.OPENING_BALANCE: "Opening balance",
    MovementKind.CAPITAL_IN: "Capital in",
    MovementKind.CAPITAL_OUT: "Capital out",
    MovementKind.EXCHANGE: "Purchase or sale",
    MovementKind.TRANSFER: "Move",
    MovementKind.PROVIDER_CHARGE: "Provider charge",
    MovementKind.LOSS: "Loss",
}
# An opening balance is recorded on its holding's page, which shows the difference.
FORM_KINDS = [kind for kind in MovementKind if kind is not MovementKind.OPENING_BALANCE]
COLD_HOLDINGS = [
    AccountKey(LedgerAccount.COLD_STORAGE, code)
    for code in LEDGER_ASSET_CODES.values()
    if not is_fiat(code)
]
HOLDING_BY_KEY = {str(key): key for key in (*list_provider_holdings(Network), *COLD_HOLDINGS)}
# Commas are accepted only between thousands, because "1,5" could mean 1.5.
AMOUNT_PATTERN = r"-?([0-9]{1,15}|[1-9][0-9]{0,2}(,[0-9]{3}){1,4}|(?=\.))(\.[0-9]{1,18})?"
TREASURY_SUBJECT_ID = uuid5(NAMESPACE_URL, "canji:treasury")


def parse_holding(text: str) -> AccountKey:
    if text not in HOLDING_BY_KEY:
        raise PydanticCustomError("holding", "Choose one from the list.")
    return HOLDING_BY_KEY[text]


def parse_amount(text: str) -> Decimal:
    digits = re.sub(r"[\s₦$]", "", text).replace("−", "-")
    if not re.fullmatch(AMOUNT_PATTERN, digits):
        raise PydanticCustomError("amount", "Enter a number, such as 1,500,000.50.")
    return Decimal(digits.replace(",", ""))


class MovementForm(Decision):
    kind: MovementKind
    source: Annotated[AccountKey | None, PlainValidator(parse_holding)] = None
    source_amount: Annotated[Decimal, PlainValidator(parse_amount)] = ZERO
    destination: Annotated[AccountKey | None, PlainValidator(parse_holding)] = None
    destination_amount: Annotated[Decimal, PlainValidator(parse_amount)] = ZERO


@router.get("")
def render_movements(context: CurrentPageContext) -> Response:
    """The side panel records a movement of the kind that the tab names."""
    kind = next((kind for kind in FORM_KINDS if kind == context.query.tab), FORM_KINDS[0])
    networks = (None, *context.dependencies.chain_gateway.networks)
    holding_options = {
        key: f"{get_provider_label(holding)} · {holding.asset_code}"
        for key, holding in HOLDING_BY_KEY.items()
        if holding.network in networks
    }
    with context.dependencies.begin_read() as uow:
        return render_page(
            context,
            uow,
            "treasury/movements.html",
            page=fetch_rows(uow, TreasuryMovement, page=PageRequest(context.query.cursor)),
            kind=kind,
            form_kinds=FORM_KINDS,
            kind_labels=KIND_LABELS,
            has_source=kind not in INFLOW_KINDS,
            has_destination=kind not in OUTFLOW_KINDS,
            holding_options={"": "Choose"} | holding_options,
        )


@router.post("")
def submit_movement(context: CurrentPageContext) -> Response:
    return submit_decision(context, ACTIONS, render_movements)


def _apply_movement(uow: UnitOfWork, form: MovementForm) -> AuditSubject:
    movement = TreasuryMovement(
        kind=form.kind,
        source=form.source,
        source_amount=form.source_amount if form.source else ZERO,
        destination=form.destination,
        destination_amount=form.destination_amount if form.destination else ZERO,
        note=form.note,
    )
    record_movement(uow, movement)
    uow.enqueue_job(JobName.RECONCILE_HOLDINGS)
    return AuditSubject(TREASURY_SUBJECT_ID, None, _describe_movement(movement))


def _describe_movement(movement: TreasuryMovement) -> str:
    sides = []
    if source := movement.source:
        amount = format_exact_amount(movement.source_amount, source.asset_code)
        sides.append(f"{amount} from {get_provider_name(source)}")
    if destination := movement.destination:
        amount = format_exact_amount(movement.destination_amount, destination.asset_code)
        sides.append(f"{amount} to {get_provider_name(destination)}")
    return f"{KIND_LABELS[movement.kind]}: {', '.join(sides)}"


ACTIONS = (
    Action(
        AuditAction.RECORD_MOVEMENT,
        MovementForm,
        _apply_movement,
        roles={StaffRole.FINANCE},
        needs_approval=True,
    ),
)
