from sqlmodel import Session, col, update

from canji.automation.overview.listing import INSTRUCTION_TABLES

# No user has this authorization_version.
REVOKED_VERSION = -1


def suspend_restored_instructions(session: Session) -> None:
    """Make open instructions wait for approval. Each may have run or stopped since the backup."""
    for table in INSTRUCTION_TABLES:
        statement = update(table).where(col(table.ended_at).is_(None))
        session.exec(statement.values(authorization_version=REVOKED_VERSION))
