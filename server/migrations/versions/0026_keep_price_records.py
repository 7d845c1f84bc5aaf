"""Replace the 15-minute price samples with a record of each refresh"""

import json
from collections import defaultdict
from datetime import datetime, timedelta

import sqlalchemy as sa
from alembic import op

revision = "0026"
down_revision = "0025"

SAMPLE_INTERVAL = timedelta(minutes=15)

samples = sa.table(
    "price_samples",
    sa.column("sampled_at", sa.DateTime(timezone=True)),
    sa.column("code"),
    sa.column("value"),
)


def upgrade() -> None:
    records = op.create_table(
        "price_records",
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("prices_json", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("recorded_at", name=op.f("pk_price_records")),
    )
    values_by_time: dict[datetime, dict[str, str]] = defaultdict(dict)
    for sampled_at, code, value in op.get_bind().execute(samples.select()):
        values_by_time[sampled_at][code] = value
    op.bulk_insert(
        records,
        [
            {
                "recorded_at": sampled_at,
                "expires_at": sampled_at + SAMPLE_INTERVAL,
                "prices_json": json.dumps(values, separators=(",", ":")),
            }
            for sampled_at, values in values_by_time.items()
        ],
    )
    op.drop_table("price_samples")
