"""Create the schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "bank_deposit_cursors",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("value", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_deposit_cursors")),
    )
    op.create_table(
        "deposit_cursors",
        sa.Column("network", sa.String(length=40), nullable=False),
        sa.Column("cursor", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("network", name=op.f("pk_deposit_cursors")),
    )
    op.create_table(
        "investment_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("annual_rate_pct", sa.String(), nullable=False),
        sa.Column("term_days", sa.Integer(), nullable=False),
        sa.Column("min_usd", sa.String(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_investment_plans")),
    )
    op.create_table(
        "price_samples",
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("sampled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("value", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("code", "sampled_at", name=op.f("pk_price_samples")),
    )
    with op.batch_alter_table("price_samples", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_price_samples_sampled_at"), ["sampled_at"], unique=False
        )

    op.create_table(
        "prices",
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("value", sa.String(), nullable=False),
        sa.Column("value_24h_ago", sa.String(), nullable=True),
        sa.Column("unconfirmed_value", sa.String(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_prices")),
    )
    op.create_table(
        "reconciliation_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("violation_count", sa.Integer(), nullable=False),
        sa.Column("violations", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reconciliation_reports")),
        sa.UniqueConstraint("day", name=op.f("uq_reconciliation_reports_day")),
    )
    with op.batch_alter_table("reconciliation_reports", schema=None) as batch_op:
        batch_op.create_index(
            "ix_reconciliation_reports_history", ["created_at", "id"], unique=False
        )

    op.create_table(
        "staff_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column("totp_seed", sa.String(), nullable=False),
        sa.Column("last_totp_timecode", sa.Integer(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_members")),
        sa.UniqueConstraint("email", name=op.f("uq_staff_members_email")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("email_verified", sa.Boolean(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("phone_verified", sa.Boolean(), nullable=False),
        sa.Column("legal_name", sa.String(), nullable=True),
        sa.Column("base_currency", sa.String(length=40), nullable=False),
        sa.Column("base_currency_chosen", sa.Boolean(), nullable=False),
        sa.Column("kyc_tier", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("pin_hash", sa.String(), nullable=True),
        sa.Column("failed_pin_attempt_count", sa.Integer(), nullable=False),
        sa.Column("pin_locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pin_reset_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    with op.batch_alter_table("users", schema=None) as batch_op:
        batch_op.create_index("ix_users_created_at", ["created_at", "id"], unique=False)
        batch_op.create_index(batch_op.f("ix_users_email"), ["email"], unique=False)
        batch_op.create_index(batch_op.f("ix_users_phone"), ["phone"], unique=False)
        batch_op.create_index(
            "ix_users_registration",
            ["created_at"],
            unique=False,
            sqlite_where=sa.text("NOT phone_verified"),
            postgresql_where=sa.text("NOT phone_verified"),
        )
        batch_op.create_index(
            "uq_users_customer_email",
            ["email"],
            unique=True,
            sqlite_where=sa.text("phone_verified AND deleted_at IS NULL"),
            postgresql_where=sa.text("phone_verified AND deleted_at IS NULL"),
        )
        batch_op.create_index(
            "uq_users_customer_phone",
            ["phone"],
            unique=True,
            sqlite_where=sa.text("phone_verified AND deleted_at IS NULL"),
            postgresql_where=sa.text("phone_verified AND deleted_at IS NULL"),
        )

    op.create_table(
        "address_book_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.String(), nullable=False),
        sa.Column("asset_code", sa.String(length=40), nullable=False),
        sa.Column("network", sa.String(length=40), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_address_book_entries_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_address_book_entries")),
        sa.UniqueConstraint(
            "user_id",
            "asset_code",
            "address",
            name=op.f("uq_address_book_entries_user_id_asset_code_address"),
        ),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_member_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.String(length=40), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("subject_description", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_member_id"], ["staff_members.id"], name=op.f("fk_audit_entries_staff_member_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_audit_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    with op.batch_alter_table("audit_entries", schema=None) as batch_op:
        batch_op.create_index("ix_audit_entries_log", ["created_at", "id"], unique=False)
        batch_op.create_index(
            "ix_audit_entries_staff_member", ["staff_member_id", "created_at", "id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_audit_entries_subject_id"), ["subject_id"], unique=False
        )
        batch_op.create_index(
            "ix_audit_entries_user", ["user_id", "created_at", "id"], unique=False
        )

    op.create_table(
        "balances",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("asset_code", sa.String(length=40), nullable=False),
        sa.Column("available", sa.String(), nullable=False),
        sa.Column("locked", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_balances_user_id")),
        sa.PrimaryKeyConstraint("user_id", "asset_code", name=op.f("pk_balances")),
    )
    op.create_table(
        "bank_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("bank_code", sa.String(), nullable=False),
        sa.Column("bank_name", sa.String(), nullable=False),
        sa.Column("account_number", sa.String(), nullable=False),
        sa.Column("account_name", sa.String(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bank_accounts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_accounts")),
        sa.UniqueConstraint(
            "user_id",
            "bank_code",
            "account_number",
            name=op.f("uq_bank_accounts_user_id_bank_code_account_number"),
        ),
    )
    op.create_table(
        "deposit_addresses",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("network", sa.String(length=40), nullable=False),
        sa.Column("address", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deposit_addresses_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deposit_addresses")),
        sa.UniqueConstraint(
            "network", "address", name=op.f("uq_deposit_addresses_network_address")
        ),
        sa.UniqueConstraint(
            "user_id", "network", name=op.f("uq_deposit_addresses_user_id_network")
        ),
        sqlite_autoincrement=True,
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("fingerprint", sa.String(), nullable=False),
        sa.Column("resource_type", sa.String(length=40), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_records_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "idempotency_key", name=op.f("pk_idempotency_records")),
    )
    op.create_table(
        "identity_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date_of_birth", sa.Date(), nullable=False),
        sa.Column("id_type", sa.String(length=40), nullable=False),
        sa.Column("id_number_digest", sa.String(), nullable=False),
        sa.Column("id_number_last_digits", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("superseded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_identity_records_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_identity_records")),
    )
    with op.batch_alter_table("identity_records", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_identity_records_id_number_digest"), ["id_number_digest"], unique=False
        )
        batch_op.create_index(
            "uq_identity_records_current_digest",
            ["id_number_digest"],
            unique=True,
            sqlite_where=sa.text("superseded_at IS NULL"),
            postgresql_where=sa.text("superseded_at IS NULL"),
        )

    op.create_table(
        "loans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("principal_ngn", sa.String(), nullable=False),
        sa.Column("rate_pct", sa.String(), nullable=False),
        sa.Column("tenor_days", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("outstanding", sa.String(), nullable=False),
        sa.Column("rejection_reason", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("disbursed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_notice_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_loans_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_loans")),
        sa.UniqueConstraint("reference", name=op.f("uq_loans_reference")),
    )
    with op.batch_alter_table("loans", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_loans_next_notice_at"), ["next_notice_at"], unique=False
        )
        batch_op.create_index("ix_loans_status", ["status", "created_at", "id"], unique=False)
        batch_op.create_index("ix_loans_user", ["user_id", "created_at", "id"], unique=False)
        batch_op.create_index(
            "uq_loans_active_user",
            ["user_id"],
            unique=True,
            sqlite_where=sa.text("closed_at IS NULL"),
            postgresql_where=sa.text("closed_at IS NULL"),
        )

    op.create_table(
        "muted_categories",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.String(length=40), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_muted_categories_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "category", name=op.f("pk_muted_categories")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.String(length=40), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("push_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    with op.batch_alter_table("notifications", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_notifications_push_due_at"), ["push_due_at"], unique=False
        )
        batch_op.create_index("ix_notifications_unread", ["user_id", "is_read"], unique=False)
        batch_op.create_index(
            "ix_notifications_user", ["user_id", "created_at", "id"], unique=False
        )

    op.create_table(
        "one_time_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.String(length=40), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("destination", sa.String(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.Column("has_delivery_failed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_one_time_codes_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_one_time_codes")),
        sa.UniqueConstraint(
            "destination",
            "sequence_number",
            name=op.f("uq_one_time_codes_destination_sequence_number"),
        ),
    )
    with op.batch_alter_table("one_time_codes", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_one_time_codes_created_at"), ["created_at"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_one_time_codes_user_id"), ["user_id"], unique=False)

    op.create_table(
        "passkey_challenges",
        sa.Column("challenge", sa.LargeBinary(), nullable=False),
        sa.Column("purpose", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_passkey_challenges_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("challenge", name=op.f("pk_passkey_challenges")),
    )
    with op.batch_alter_table("passkey_challenges", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_passkey_challenges_expires_at"), ["expires_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_passkey_challenges_user_id"), ["user_id"], unique=False
        )

    op.create_table(
        "passkeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("credential_id", sa.String(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("device_name", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_passkeys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_passkeys_credential_id")),
    )
    with op.batch_alter_table("passkeys", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_passkeys_user_id"), ["user_id"], unique=False)

    op.create_table(
        "pin_lockouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pin_lockouts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pin_lockouts")),
    )
    with op.batch_alter_table("pin_lockouts", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_pin_lockouts_user_id"), ["user_id"], unique=False)

    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(length=40), nullable=False),
        sa.Column("from_asset", sa.String(length=40), nullable=False),
        sa.Column("to_asset", sa.String(length=40), nullable=False),
        sa.Column("from_amount", sa.String(), nullable=False),
        sa.Column("to_amount", sa.String(), nullable=False),
        sa.Column("rate", sa.String(), nullable=False),
        sa.Column("fee_amount", sa.String(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_quotes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
    )
    with op.batch_alter_table("quotes", schema=None) as batch_op:
        batch_op.create_index("ix_quotes_unused", ["is_used", "expires_at"], unique=False)

    op.create_table(
        "recent_recipients",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("last_paid_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_recent_recipients_recipient_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_recent_recipients_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "recipient_id", name=op.f("pk_recent_recipients")),
    )
    with op.batch_alter_table("recent_recipients", schema=None) as batch_op:
        batch_op.create_index(
            "ix_recent_recipients_user", ["user_id", "last_paid_at"], unique=False
        )

    op.create_table(
        "reconciliation_totals",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("asset_code", sa.String(length=40), nullable=False),
        sa.Column("account", sa.String(length=40), nullable=False),
        sa.Column("amount", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reconciliation_reports.id"],
            name=op.f("fk_reconciliation_totals_report_id"),
        ),
        sa.PrimaryKeyConstraint(
            "report_id", "asset_code", "account", name=op.f("pk_reconciliation_totals")
        ),
    )
    op.create_table(
        "remittance_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("handle", sa.String(), nullable=False),
        sa.Column("convert_to_ngn", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_remittance_profiles_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_remittance_profiles")),
        sa.UniqueConstraint("handle", name=op.f("uq_remittance_profiles_handle")),
    )
    op.create_table(
        "staff_sessions",
        sa.Column("token_digest", sa.String(), nullable=False),
        sa.Column("staff_member_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_member_id"],
            ["staff_members.id"],
            name=op.f("fk_staff_sessions_staff_member_id"),
        ),
        sa.PrimaryKeyConstraint("token_digest", name=op.f("pk_staff_sessions")),
    )
    with op.batch_alter_table("staff_sessions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_staff_sessions_staff_member_id"), ["staff_member_id"], unique=False
        )

    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("content_type", sa.String(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("is_attached", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_uploads_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    with op.batch_alter_table("uploads", schema=None) as batch_op:
        batch_op.create_index("ix_uploads_unattached", ["is_attached", "created_at"], unique=False)
        batch_op.create_index(batch_op.f("ix_uploads_user_id"), ["user_id"], unique=False)

    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    with op.batch_alter_table("user_sessions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_user_sessions_expires_at"), ["expires_at"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_user_sessions_user_id"), ["user_id"], unique=False)

    op.create_table(
        "virtual_accounts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("bank_name", sa.String(), nullable=False),
        sa.Column("account_number", sa.String(), nullable=False),
        sa.Column("account_name", sa.String(), nullable=False),
        sa.Column("holder_name", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_virtual_accounts_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_virtual_accounts")),
    )
    op.create_table(
        "identity_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.Column("document_type", sa.String(length=40), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("rejection_reason", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["upload_id"], ["uploads.id"], name=op.f("fk_identity_documents_upload_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_identity_documents_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_identity_documents")),
    )
    with op.batch_alter_table("identity_documents", schema=None) as batch_op:
        batch_op.create_index(
            "ix_identity_documents_status", ["status", "created_at", "id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_identity_documents_upload_id"), ["upload_id"], unique=False
        )
        batch_op.create_index(
            "ix_identity_documents_user", ["user_id", "created_at", "id"], unique=False
        )

    op.create_table(
        "push_devices",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.String(length=40), nullable=False),
        sa.Column("device_token", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_push_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_push_devices")),
    )
    with op.batch_alter_table("push_devices", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_push_devices_device_token"), ["device_token"], unique=False
        )

    op.create_table(
        "sweeps",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("transaction_hash", sa.String(), nullable=True),
        sa.Column("payload", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(["id"], ["deposit_addresses.id"], name=op.f("fk_sweeps_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sweeps")),
    )
    with op.batch_alter_table("sweeps", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_sweeps_due_at"), ["due_at"], unique=False)

    op.create_table(
        "transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(length=40), nullable=False),
        sa.Column("asset_code", sa.String(length=40), nullable=False),
        sa.Column("amount", sa.String(), nullable=False),
        sa.Column("platform_account", sa.String(length=40), nullable=False),
        sa.Column("counterparty", sa.String(), nullable=True),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("external_ref", sa.String(), nullable=True),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("limit_value_ngn", sa.String(), nullable=True),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("to_asset_code", sa.String(length=40), nullable=True),
        sa.Column("to_amount", sa.String(), nullable=True),
        sa.Column("fee", sa.String(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("latest_step", sa.String(length=40), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["quote_id"], ["quotes.id"], name=op.f("fk_transactions_quote_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_transactions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
        sa.UniqueConstraint("quote_id", name=op.f("uq_transactions_quote_id")),
        sa.UniqueConstraint("reference", name=op.f("uq_transactions_reference")),
    )
    with op.batch_alter_table("transactions", schema=None) as batch_op:
        batch_op.create_index(
            "ix_transactions_status_user", ["status", "user_id", "created_at", "id"], unique=False
        )
        batch_op.create_index("ix_transactions_user", ["user_id", "created_at", "id"], unique=False)
        batch_op.create_index(
            "ix_transactions_user_asset",
            ["user_id", "asset_code", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            "ix_transactions_user_to_asset",
            ["user_id", "to_asset_code", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            "ix_transactions_user_type", ["user_id", "type", "created_at", "id"], unique=False
        )
        batch_op.create_index(
            "ix_transactions_user_type_asset",
            ["user_id", "type", "asset_code", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            "ix_transactions_user_type_to_asset",
            ["user_id", "type", "to_asset_code", "created_at", "id"],
            unique=False,
        )

    op.create_table(
        "upload_contents",
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["upload_id"],
            ["uploads.id"],
            name=op.f("fk_upload_contents_upload_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("upload_id", name=op.f("pk_upload_contents")),
    )
    op.create_table(
        "bank_deposits",
        sa.Column("provider_id", sa.String(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_bank_deposits_transaction_id")
        ),
        sa.PrimaryKeyConstraint("provider_id", name=op.f("pk_bank_deposits")),
        sa.UniqueConstraint("transaction_id", name=op.f("uq_bank_deposits_transaction_id")),
    )
    op.create_table(
        "bill_payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.String(length=40), nullable=False),
        sa.Column("provider_code", sa.String(), nullable=False),
        sa.Column("customer_ref", sa.String(), nullable=False),
        sa.Column("customer_name", sa.String(), nullable=True),
        sa.Column("meter_type", sa.String(length=40), nullable=True),
        sa.Column("plan_code", sa.String(), nullable=True),
        sa.Column("amount_ngn", sa.String(), nullable=False),
        sa.Column("token", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_bill_payments_transaction_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bill_payments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bill_payments")),
        sa.UniqueConstraint("transaction_id", name=op.f("uq_bill_payments_transaction_id")),
    )
    with op.batch_alter_table("bill_payments", schema=None) as batch_op:
        batch_op.create_index(
            "ix_bill_payments_user", ["user_id", "created_at", "id"], unique=False
        )

    op.create_table(
        "deposits",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("deposit_address_id", sa.Integer(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_hash", sa.String(), nullable=False),
        sa.Column("state", sa.String(length=40), nullable=False),
        sa.ForeignKeyConstraint(
            ["deposit_address_id"],
            ["deposit_addresses.id"],
            name=op.f("fk_deposits_deposit_address_id"),
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_deposits_transaction_id")
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_deposits")),
    )
    with op.batch_alter_table("deposits", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_deposits_state"), ["state"], unique=False)

    op.create_table(
        "investments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("principal", sa.String(), nullable=False),
        sa.Column("currency", sa.String(length=40), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("plan_name", sa.String(), nullable=False),
        sa.Column("annual_rate_pct", sa.String(), nullable=False),
        sa.Column("term_days", sa.Integer(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("payout_transaction_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("matures_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["payout_transaction_id"],
            ["transactions.id"],
            name=op.f("fk_investments_payout_transaction_id"),
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["investment_plans.id"], name=op.f("fk_investments_plan_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_investments_transaction_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_investments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_investments")),
    )
    with op.batch_alter_table("investments", schema=None) as batch_op:
        batch_op.create_index("ix_investments_maturity", ["status", "matures_at"], unique=False)
        batch_op.create_index("ix_investments_user", ["user_id", "created_at", "id"], unique=False)
        batch_op.create_index(
            "ix_investments_user_status", ["user_id", "status", "created_at", "id"], unique=False
        )

    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.BigInteger().with_variant(sa.Integer(), "sqlite"), nullable=False),
        sa.Column("posting_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("account", sa.String(length=40), nullable=False),
        sa.Column("asset_code", sa.String(length=40), nullable=False),
        sa.Column("amount", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_ledger_entries_transaction_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_ledger_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
    )
    with op.batch_alter_table("ledger_entries", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_ledger_entries_posting_id"), ["posting_id"], unique=False
        )
        batch_op.create_index(
            "ix_ledger_entries_user", ["user_id", "asset_code", "created_at"], unique=False
        )

    op.create_table(
        "loan_repayments",
        sa.Column("loan_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["loan_id"], ["loans.id"], name=op.f("fk_loan_repayments_loan_id")),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_loan_repayments_transaction_id")
        ),
        sa.PrimaryKeyConstraint("loan_id", "transaction_id", name=op.f("pk_loan_repayments")),
    )
    op.create_table(
        "operations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rail", sa.String(length=40), nullable=False),
        sa.Column("state", sa.String(length=40), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("backoff_start_attempt", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("recheck_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["transactions.id"], name=op.f("fk_operations_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operations")),
    )
    with op.batch_alter_table("operations", schema=None) as batch_op:
        batch_op.create_index("ix_operations_due", ["rail", "due_at"], unique=False)
        batch_op.create_index("ix_operations_recheck", ["rail", "recheck_at"], unique=False)
        batch_op.create_index("ix_operations_state", ["state", "created_at", "id"], unique=False)

    op.create_table(
        "remittance_transfers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("paypal_ref", sa.String(), nullable=False),
        sa.Column("custom_id", sa.String(), nullable=True),
        sa.Column("sender_name", sa.String(), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("gross_amount", sa.String(), nullable=False),
        sa.Column("refunded_amount", sa.String(), nullable=False),
        sa.Column("usd_amount", sa.String(), nullable=True),
        sa.Column("charged_back_amount", sa.String(), nullable=False),
        sa.Column("convert_to_ngn", sa.Boolean(), nullable=False),
        sa.Column("ngn_amount", sa.String(), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("held_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("charged_back_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_remittance_transfers_transaction_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_remittance_transfers_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_remittance_transfers")),
        sa.UniqueConstraint("paypal_ref", name=op.f("uq_remittance_transfers_paypal_ref")),
    )
    with op.batch_alter_table("remittance_transfers", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_remittance_transfers_held_until"), ["held_until"], unique=False
        )
        batch_op.create_index(
            "ix_remittance_transfers_queue", ["status", "created_at", "id"], unique=False
        )
        batch_op.create_index(
            "ix_remittance_transfers_received", ["user_id", "received_at"], unique=False
        )
        batch_op.create_index(
            "ix_remittance_transfers_user", ["user_id", "created_at", "id"], unique=False
        )

    op.create_table(
        "risk_holds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.String(length=40), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["transactions.id"], name=op.f("fk_risk_holds_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_risk_holds")),
    )
    with op.batch_alter_table("risk_holds", schema=None) as batch_op:
        batch_op.create_index("ix_risk_holds_queue", ["status", "created_at", "id"], unique=False)

    op.create_table(
        "signing_results",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("transaction_hash", sa.String(), nullable=True),
        sa.Column("payload", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["transactions.id"], name=op.f("fk_signing_results_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_signing_results")),
        sa.UniqueConstraint("transaction_hash", name=op.f("uq_signing_results_transaction_hash")),
    )
    op.create_table(
        "support_tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_support_tickets_transaction_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_support_tickets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_tickets")),
    )
    with op.batch_alter_table("support_tickets", schema=None) as batch_op:
        batch_op.create_index(
            "ix_support_tickets_queue", ["status", "opened_at", "id"], unique=False
        )
        batch_op.create_index(
            "ix_support_tickets_user", ["user_id", "created_at", "id"], unique=False
        )

    op.create_table(
        "suspense_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.String(length=40), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("bank_deposit_id", sa.String(), nullable=True),
        sa.Column("sender_name", sa.String(), nullable=True),
        sa.Column("asset_code", sa.String(length=40), nullable=False),
        sa.Column("amount", sa.String(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_suspense_items_transaction_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_suspense_items_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_suspense_items")),
        sa.UniqueConstraint("bank_deposit_id", name=op.f("uq_suspense_items_bank_deposit_id")),
    )
    with op.batch_alter_table("suspense_items", schema=None) as batch_op:
        batch_op.create_index(
            "ix_suspense_items_queue", ["status", "created_at", "id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_suspense_items_transaction_id"), ["transaction_id"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_suspense_items_user_id"), ["user_id"], unique=False)

    op.create_table(
        "transaction_events",
        sa.Column("id", sa.BigInteger().with_variant(sa.Integer(), "sqlite"), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("step", sa.String(length=40), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_transaction_events_transaction_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transaction_events")),
    )
    with op.batch_alter_table("transaction_events", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_transaction_events_transaction_id"), ["transaction_id"], unique=False
        )

    op.create_table(
        "transfers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("sender_name", sa.String(), nullable=False),
        sa.Column("credit_transaction_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["credit_transaction_id"],
            ["transactions.id"],
            name=op.f("fk_transfers_credit_transaction_id"),
        ),
        sa.ForeignKeyConstraint(["id"], ["transactions.id"], name=op.f("fk_transfers_id")),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_transfers_recipient_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transfers")),
    )
    op.create_table(
        "remittance_refunds",
        sa.Column("paypal_ref", sa.String(), nullable=False),
        sa.Column("transfer_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["transfer_id"],
            ["remittance_transfers.id"],
            name=op.f("fk_remittance_refunds_transfer_id"),
        ),
        sa.PrimaryKeyConstraint("paypal_ref", name=op.f("pk_remittance_refunds")),
    )
    op.create_table(
        "ticket_messages",
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("author", sa.String(length=40), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["support_tickets.id"], name=op.f("fk_ticket_messages_ticket_id")
        ),
        sa.ForeignKeyConstraint(
            ["upload_id"], ["uploads.id"], name=op.f("fk_ticket_messages_upload_id")
        ),
        sa.PrimaryKeyConstraint("ticket_id", "sequence_number", name=op.f("pk_ticket_messages")),
    )
    with op.batch_alter_table("ticket_messages", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_ticket_messages_upload_id"), ["upload_id"], unique=False
        )


def downgrade() -> None:
    with op.batch_alter_table("ticket_messages", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_ticket_messages_upload_id"))

    op.drop_table("ticket_messages")
    op.drop_table("remittance_refunds")
    op.drop_table("transfers")
    with op.batch_alter_table("transaction_events", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_transaction_events_transaction_id"))

    op.drop_table("transaction_events")
    with op.batch_alter_table("suspense_items", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_suspense_items_user_id"))
        batch_op.drop_index(batch_op.f("ix_suspense_items_transaction_id"))
        batch_op.drop_index("ix_suspense_items_queue")

    op.drop_table("suspense_items")
    with op.batch_alter_table("support_tickets", schema=None) as batch_op:
        batch_op.drop_index("ix_support_tickets_user")
        batch_op.drop_index("ix_support_tickets_queue")

    op.drop_table("support_tickets")
    op.drop_table("signing_results")
    with op.batch_alter_table("risk_holds", schema=None) as batch_op:
        batch_op.drop_index("ix_risk_holds_queue")

    op.drop_table("risk_holds")
    with op.batch_alter_table("remittance_transfers", schema=None) as batch_op:
        batch_op.drop_index("ix_remittance_transfers_user")
        batch_op.drop_index("ix_remittance_transfers_received")
        batch_op.drop_index("ix_remittance_transfers_queue")
        batch_op.drop_index(batch_op.f("ix_remittance_transfers_held_until"))

    op.drop_table("remittance_transfers")
    with op.batch_alter_table("operations", schema=None) as batch_op:
        batch_op.drop_index("ix_operations_state")
        batch_op.drop_index("ix_operations_recheck")
        batch_op.drop_index("ix_operations_due")

    op.drop_table("operations")
    op.drop_table("loan_repayments")
    with op.batch_alter_table("ledger_entries", schema=None) as batch_op:
        batch_op.drop_index("ix_ledger_entries_user")
        batch_op.drop_index(batch_op.f("ix_ledger_entries_posting_id"))

    op.drop_table("ledger_entries")
    with op.batch_alter_table("investments", schema=None) as batch_op:
        batch_op.drop_index("ix_investments_user_status")
        batch_op.drop_index("ix_investments_user")
        batch_op.drop_index("ix_investments_maturity")

    op.drop_table("investments")
    with op.batch_alter_table("deposits", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_deposits_state"))

    op.drop_table("deposits")
    with op.batch_alter_table("bill_payments", schema=None) as batch_op:
        batch_op.drop_index("ix_bill_payments_user")

    op.drop_table("bill_payments")
    op.drop_table("bank_deposits")
    op.drop_table("upload_contents")
    with op.batch_alter_table("transactions", schema=None) as batch_op:
        batch_op.drop_index("ix_transactions_user_type_to_asset")
        batch_op.drop_index("ix_transactions_user_type_asset")
        batch_op.drop_index("ix_transactions_user_type")
        batch_op.drop_index("ix_transactions_user_to_asset")
        batch_op.drop_index("ix_transactions_user_asset")
        batch_op.drop_index("ix_transactions_user")
        batch_op.drop_index("ix_transactions_status_user")

    op.drop_table("transactions")
    with op.batch_alter_table("sweeps", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_sweeps_due_at"))

    op.drop_table("sweeps")
    with op.batch_alter_table("push_devices", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_push_devices_device_token"))

    op.drop_table("push_devices")
    with op.batch_alter_table("identity_documents", schema=None) as batch_op:
        batch_op.drop_index("ix_identity_documents_user")
        batch_op.drop_index(batch_op.f("ix_identity_documents_upload_id"))
        batch_op.drop_index("ix_identity_documents_status")

    op.drop_table("identity_documents")
    op.drop_table("virtual_accounts")
    with op.batch_alter_table("user_sessions", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_user_sessions_user_id"))
        batch_op.drop_index(batch_op.f("ix_user_sessions_expires_at"))

    op.drop_table("user_sessions")
    with op.batch_alter_table("uploads", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_uploads_user_id"))
        batch_op.drop_index("ix_uploads_unattached")

    op.drop_table("uploads")
    with op.batch_alter_table("staff_sessions", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_staff_sessions_staff_member_id"))

    op.drop_table("staff_sessions")
    op.drop_table("remittance_profiles")
    op.drop_table("reconciliation_totals")
    with op.batch_alter_table("recent_recipients", schema=None) as batch_op:
        batch_op.drop_index("ix_recent_recipients_user")

    op.drop_table("recent_recipients")
    with op.batch_alter_table("quotes", schema=None) as batch_op:
        batch_op.drop_index("ix_quotes_unused")

    op.drop_table("quotes")
    with op.batch_alter_table("pin_lockouts", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_pin_lockouts_user_id"))

    op.drop_table("pin_lockouts")
    with op.batch_alter_table("passkeys", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_passkeys_user_id"))

    op.drop_table("passkeys")
    with op.batch_alter_table("passkey_challenges", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_passkey_challenges_user_id"))
        batch_op.drop_index(batch_op.f("ix_passkey_challenges_expires_at"))

    op.drop_table("passkey_challenges")
    with op.batch_alter_table("one_time_codes", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_one_time_codes_user_id"))
        batch_op.drop_index(batch_op.f("ix_one_time_codes_created_at"))

    op.drop_table("one_time_codes")
    with op.batch_alter_table("notifications", schema=None) as batch_op:
        batch_op.drop_index("ix_notifications_user")
        batch_op.drop_index("ix_notifications_unread")
        batch_op.drop_index(batch_op.f("ix_notifications_push_due_at"))

    op.drop_table("notifications")
    op.drop_table("muted_categories")
    with op.batch_alter_table("loans", schema=None) as batch_op:
        batch_op.drop_index(
            "uq_loans_active_user",
            sqlite_where=sa.text("closed_at IS NULL"),
            postgresql_where=sa.text("closed_at IS NULL"),
        )
        batch_op.drop_index("ix_loans_user")
        batch_op.drop_index("ix_loans_status")
        batch_op.drop_index(batch_op.f("ix_loans_next_notice_at"))

    op.drop_table("loans")
    with op.batch_alter_table("identity_records", schema=None) as batch_op:
        batch_op.drop_index(
            "uq_identity_records_current_digest",
            sqlite_where=sa.text("superseded_at IS NULL"),
            postgresql_where=sa.text("superseded_at IS NULL"),
        )
        batch_op.drop_index(batch_op.f("ix_identity_records_id_number_digest"))

    op.drop_table("identity_records")
    op.drop_table("idempotency_records")
    op.drop_table("deposit_addresses")
    op.drop_table("bank_accounts")
    op.drop_table("balances")
    with op.batch_alter_table("audit_entries", schema=None) as batch_op:
        batch_op.drop_index("ix_audit_entries_user")
        batch_op.drop_index(batch_op.f("ix_audit_entries_subject_id"))
        batch_op.drop_index("ix_audit_entries_staff_member")
        batch_op.drop_index("ix_audit_entries_log")

    op.drop_table("audit_entries")
    op.drop_table("address_book_entries")
    with op.batch_alter_table("users", schema=None) as batch_op:
        batch_op.drop_index(
            "uq_users_customer_phone",
            sqlite_where=sa.text("phone_verified AND deleted_at IS NULL"),
            postgresql_where=sa.text("phone_verified AND deleted_at IS NULL"),
        )
        batch_op.drop_index(
            "uq_users_customer_email",
            sqlite_where=sa.text("phone_verified AND deleted_at IS NULL"),
            postgresql_where=sa.text("phone_verified AND deleted_at IS NULL"),
        )
        batch_op.drop_index(
            "ix_users_registration",
            sqlite_where=sa.text("NOT phone_verified"),
            postgresql_where=sa.text("NOT phone_verified"),
        )
        batch_op.drop_index(batch_op.f("ix_users_phone"))
        batch_op.drop_index(batch_op.f("ix_users_email"))
        batch_op.drop_index("ix_users_created_at")

    op.drop_table("users")
    op.drop_table("staff_members")
    with op.batch_alter_table("reconciliation_reports", schema=None) as batch_op:
        batch_op.drop_index("ix_reconciliation_reports_history")

    op.drop_table("reconciliation_reports")
    op.drop_table("prices")
    with op.batch_alter_table("price_samples", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_price_samples_sampled_at"))

    op.drop_table("price_samples")
    op.drop_table("investment_plans")
    op.drop_table("deposit_cursors")
    op.drop_table("bank_deposit_cursors")
