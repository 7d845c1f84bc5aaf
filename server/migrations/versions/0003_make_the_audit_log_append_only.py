"""Make the audit log append-only

On SQLite, a batch migration that recreates audit_entries drops these triggers. It must create
them again.
"""

from alembic import op

revision = "0003"
down_revision = "0002"

UPGRADE_STATEMENTS = {
    "sqlite": [
        """
        CREATE TRIGGER audit_entries_refuse_update BEFORE UPDATE ON audit_entries
        BEGIN SELECT RAISE(ABORT, 'audit_entries is append-only'); END
        """,
        """
        CREATE TRIGGER audit_entries_refuse_delete BEFORE DELETE ON audit_entries
        BEGIN SELECT RAISE(ABORT, 'audit_entries is append-only'); END
        """,
        # REPLACE removes the old row without firing the delete trigger.
        """
        CREATE TRIGGER audit_entries_refuse_replace BEFORE INSERT ON audit_entries
        WHEN EXISTS (SELECT 1 FROM audit_entries WHERE id = NEW.id)
        BEGIN SELECT RAISE(ABORT, 'audit_entries is append-only'); END
        """,
    ],
    "postgresql": [
        """
        CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN RAISE EXCEPTION 'audit_entries is append-only'; END $$
        """,
        """
        CREATE TRIGGER audit_entries_refuse_change
        BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
        FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_change()
        """,
    ],
}

DOWNGRADE_STATEMENTS = {
    "sqlite": [
        "DROP TRIGGER audit_entries_refuse_update",
        "DROP TRIGGER audit_entries_refuse_delete",
        "DROP TRIGGER audit_entries_refuse_replace",
    ],
    "postgresql": ["DROP FUNCTION refuse_audit_change CASCADE"],
}


def upgrade() -> None:
    for statement in UPGRADE_STATEMENTS[op.get_context().dialect.name]:
        op.execute(statement)


def downgrade() -> None:
    for statement in DOWNGRADE_STATEMENTS[op.get_context().dialect.name]:
        op.execute(statement)
