"""Drop SQLite's search index, which holds only copies of transactions.search_text"""

from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    if op.get_context().dialect.name == "sqlite":
        op.execute("DROP TRIGGER search_index_add_history")
        op.execute("DROP TRIGGER search_index_add_inserted")
        op.execute("DROP TRIGGER search_index_add_updated")
        op.execute("DROP TABLE search_index_entries")
        op.execute("DROP TABLE search_index")
