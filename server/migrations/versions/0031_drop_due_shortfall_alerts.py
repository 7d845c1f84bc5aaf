"""Drop due shortfall alerts, which the outbox now stores"""

from alembic import op

revision = "0031"
down_revision = "0030"


def upgrade() -> None:
    op.drop_column("holding_readings", "is_alert_due")
