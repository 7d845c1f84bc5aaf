from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.dependencies import AppDependencies
from canji.reporting.statements.csv_format import format_statement
from canji.reporting.statements.schemas import StatementRequest, StatementResponse
from canji.reporting.statements.service import load_statement

router = APIRouter()

STATEMENT_RATE_LIMIT = "20/hour"


@router.post("/statements")
def create_statement(
    body: StatementRequest, user: CurrentUser, dependencies: AppDependencies
) -> StatementResponse:
    with (
        dependencies.rate_limiter.count_attempt(
            STATEMENT_RATE_LIMIT, scope="statements", key=str(user.id)
        ),
        dependencies.database.open_snapshot_session() as session,
    ):
        statement = load_statement(
            session,
            user_id=user.id,
            from_date=body.from_date,
            to_date=body.to_date,
            asset_code=body.asset_code,
        )
    return StatementResponse(
        file_name=f"canji-statement-{body.from_date}-to-{body.to_date}.csv",
        csv=format_statement(statement),
    )
