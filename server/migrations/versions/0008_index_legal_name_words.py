"""Index legal name words"""

import re
import unicodedata

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

BATCH_SIZE = 10_000


def upgrade() -> None:
    words = op.create_table(
        "legal_name_words",
        sa.Column("word", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_legal_name_words_user_id")
        ),
        sa.PrimaryKeyConstraint("word", "user_id", name=op.f("pk_legal_name_words")),
    )
    users = sa.table("users", sa.column("id", sa.Uuid()), sa.column("legal_name", sa.String()))
    named_users = op.get_bind().execute(users.select().where(users.c.legal_name.is_not(None)))
    for batch in named_users.partitions(BATCH_SIZE):
        rows = [
            {"word": word, "user_id": user_id}
            for user_id, legal_name in batch
            for word in _split_words(legal_name)
        ]
        op.bulk_insert(words, rows)


def downgrade() -> None:
    op.drop_table("legal_name_words")


def _split_words(name: str) -> set[str]:
    """The rule of canji.users.legal_names at this revision. A migration imports no product code."""
    text = unicodedata.normalize("NFKD", name).casefold().translate(str.maketrans("ɓɗƙƴ", "bdky"))
    return set(re.findall(r"\w+", re.sub("[\u0300-\u036f'\u2019\u02bc]", "", text)))
