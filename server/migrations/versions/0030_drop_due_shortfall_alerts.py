"""Drop due shortfall alerts, which the outbox now stores"""

from alembic import op

revision = "0030"
down_revision = "0029"


def upgrade() -> None:
    op.drop_column("holding_readings", "is_alert_due")
