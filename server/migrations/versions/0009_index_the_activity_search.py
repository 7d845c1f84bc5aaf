"""Index the search texts of long histories on SQLite

Only users with at least 1,000 transactions are indexed. A shorter history is scanned as quickly,
and its payments are spared the index's writes.

A batch migration that recreates transactions drops its triggers. It must create them again.
"""

from alembic import op

revision = "0009"
down_revision = "0008"

UPGRADE_STATEMENTS = [
    # One row for each version of a search text.
    """
    CREATE TABLE search_index_entries (
        id INTEGER PRIMARY KEY, user_id CHAR(32), search_text VARCHAR, created_at DATETIME
    )
    """,
    "CREATE VIRTUAL TABLE search_index USING fts5(terms, content='', detail=none, columnsize=0)",
    # A term is the user's id followed by a trigram in hexadecimal. With FTS5's own trigram
    # tokenizer, a search would read every user's matches.
    """
    CREATE TRIGGER search_index_add_terms AFTER INSERT ON search_index_entries
    BEGIN
        INSERT INTO search_index (rowid, terms) VALUES (NEW.id, (
            WITH RECURSIVE positions(position) AS (
                SELECT 1 UNION ALL
                SELECT position + 1 FROM positions WHERE position < length(NEW.search_text) - 2
            )
            SELECT group_concat(NEW.user_id || hex(substr(NEW.search_text, position, 3)), ' ')
            FROM positions
        ));
    END
    """,
    """
    CREATE TRIGGER search_index_add_history AFTER INSERT ON transactions
    WHEN (SELECT count(*) FROM (SELECT 1 FROM transactions WHERE user_id = NEW.user_id LIMIT 1001)) = 1000
    BEGIN
        INSERT INTO search_index_entries
        SELECT NULL, user_id, search_text, created_at FROM transactions WHERE user_id = NEW.user_id;
    END
    """,
    """
    CREATE TRIGGER search_index_add_inserted AFTER INSERT ON transactions
    WHEN EXISTS (SELECT 1 FROM transactions WHERE user_id = NEW.user_id LIMIT 1 OFFSET 1000)
    BEGIN
        INSERT INTO search_index_entries VALUES (NULL, NEW.user_id, NEW.search_text, NEW.created_at);
    END
    """,
    """
    CREATE TRIGGER search_index_add_updated AFTER UPDATE OF search_text, created_at ON transactions
    WHEN EXISTS (SELECT 1 FROM transactions WHERE user_id = NEW.user_id LIMIT 1 OFFSET 999)
    BEGIN
        INSERT INTO search_index_entries VALUES (NULL, NEW.user_id, NEW.search_text, NEW.created_at);
    END
    """,
    """
    INSERT INTO search_index_entries
    SELECT NULL, user_id, search_text, created_at FROM transactions
    WHERE user_id IN (SELECT user_id FROM transactions GROUP BY user_id HAVING count(*) >= 1000)
    """,
]

DOWNGRADE_STATEMENTS = [
    "DROP TRIGGER search_index_add_history",
    "DROP TRIGGER search_index_add_inserted",
    "DROP TRIGGER search_index_add_updated",
    "DROP TABLE search_index_entries",
    "DROP TABLE search_index",
]


def upgrade() -> None:
    _execute_on_sqlite(UPGRADE_STATEMENTS)


def downgrade() -> None:
    _execute_on_sqlite(DOWNGRADE_STATEMENTS)


def _execute_on_sqlite(statements: list[str]) -> None:
    if op.get_context().dialect.name == "sqlite":
        for statement in statements:
            op.execute(statement)
