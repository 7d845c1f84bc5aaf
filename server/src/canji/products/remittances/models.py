from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from canji.core.assets import AssetCode
from canji.core.columns import DecimalText, create_enum_type
from canji.core.display_text import isolate_text
from canji.core.identifiers import generate_id
from canji.core.money import ZERO
from canji.integrations.paypal.protocol import DisputeStatus


class RemittanceStatus(StrEnum):
    # RemittanceTransfer.pending_reason gives the cause.
    PENDING = auto()
    # The payment is settled, and held against chargebacks until held_until, or for as long as it is
    # under review.
    RECEIVED = auto()
    CREDITED = auto()
    # The payment was denied, or taken back in full.
    FAILED = auto()


UNCREDITED_STATUSES = (RemittanceStatus.PENDING, RemittanceStatus.RECEIVED)


class PendingReason(StrEnum):
    UNMATCHED = auto()
    NOT_USD = auto()
    UNSETTLED = auto()


class RemittanceProfile(SQLModel, table=True):
    __tablename__ = "remittance_profiles"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    handle: str = Field(unique=True)
    convert_to_ngn: bool = False


class RemittanceTransfer(SQLModel, table=True):
    """One PayPal capture."""

    __tablename__ = "remittance_transfers"
    __table_args__ = (
        Index("ix_remittance_transfers_user", "user_id", "created_at", "id"),
        Index("ix_remittance_transfers_received", "user_id", "received_at"),
        Index("ix_remittance_transfers_queue", "status", "created_at", "id"),
    )

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    # user_id is None while unmatched.
    user_id: UUID | None = Field(foreign_key="users.id")
    status: RemittanceStatus = Field(
        default=RemittanceStatus.PENDING, sa_type=create_enum_type(RemittanceStatus)
    )
    # paypal_ref is the capture id.
    paypal_ref: str = Field(unique=True)
    # custom_id is the reference that came with the payment: a handle, unless the payment is
    # unmatched.
    custom_id: str | None
    sender_name: str

    # gross_amount and refunded_amount are in currency.
    currency: str
    gross_amount: Decimal = Field(sa_type=DecimalText)
    refunded_amount: Decimal = Field(default=ZERO, sa_type=DecimalText)
    # usd_amount is gross_amount less PayPal's fee. It is None unless the capture settled in USD.
    usd_amount: Decimal | None = Field(default=None, sa_type=DecimalText)
    # charged_back_amount is the part of usd_amount that was taken back after the credit, shortfalls
    # included.
    charged_back_amount: Decimal = Field(default=ZERO, sa_type=DecimalText)

    # convert_to_ngn is the user's preference at the time of the credit. ngn_amount is None if
    # nothing was converted.
    convert_to_ngn: bool = False
    ngn_amount: Decimal | None = Field(default=None, sa_type=DecimalText)

    transaction_id: UUID | None = Field(default=None, foreign_key="transactions.id")
    created_at: datetime
    # settled_at is when usd_amount was set. It is None for a transfer that settled before release
    # 2.0.0.
    settled_at: datetime | None = None
    received_at: datetime | None = None
    # held_until is set only while status is received.
    held_until: datetime | None = Field(default=None, index=True)
    # charged_back_at is when PayPal first reversed money that was credited. A refund by the
    # operator does not set it.
    charged_back_at: datetime | None = None

    # is_withheld is True while a capture that had settled reads as pending again.
    is_withheld: bool = False
    # dispute_status is the most restrictive status among the capture's disputes.
    dispute_status: DisputeStatus | None = Field(
        default=None, sa_type=create_enum_type(DisputeStatus)
    )
    # poll_at is when the capture is next read from PayPal. It is None once it can no longer change.
    poll_at: datetime | None = Field(default=None, index=True)

    @property
    def is_release_blocked(self) -> bool:
        """Whether PayPal is still deciding, so that not even staff can credit the transfer."""
        return self.is_withheld or self.dispute_status is DisputeStatus.OPEN

    @property
    def is_under_review(self) -> bool:
        """Whether a hold continues past held_until."""
        return self.is_withheld or self.dispute_status not in (None, DisputeStatus.WON)

    @property
    def remaining_amount(self) -> Decimal:
        """The part of usd_amount that refunds leave for the user."""
        return max((self.usd_amount or ZERO) - self.refunded_amount, ZERO)

    @property
    def pending_reason(self) -> PendingReason | None:
        if self.status is not RemittanceStatus.PENDING:
            return None
        if self.user_id is None:
            return PendingReason.UNMATCHED
        if self.currency != AssetCode.USD:
            return PendingReason.NOT_USD
        return PendingReason.UNSETTLED if self.usd_amount is None else None

    @property
    def paypal_fee(self) -> Decimal | None:
        return None if self.usd_amount is None else self.gross_amount - self.usd_amount

    @property
    def is_fully_refunded(self) -> bool:
        """Whether refunds leave nothing for the user, who is never charged PayPal's fee."""
        return self.refunded_amount >= (
            self.gross_amount if self.usd_amount is None else self.usd_amount
        )

    def raise_refunded_amount(self, total: Decimal) -> None:
        """Record that PayPal has returned at least total. refunded_amount never decreases."""
        self.refunded_amount = max(self.refunded_amount, min(total, self.gross_amount))

    @property
    def sender_text(self) -> str:
        """sender_name for use inside a sentence."""
        return isolate_text(self.sender_name)


class RemittanceRefund(SQLModel, table=True):
    """A refund or reversal that RemittanceTransfer.refunded_amount already includes."""

    __tablename__ = "remittance_refunds"

    paypal_ref: str = Field(primary_key=True)
    transfer_id: UUID = Field(foreign_key="remittance_transfers.id", index=True)
    amount: Decimal = Field(sa_type=DecimalText)
    created_at: datetime


class RemittanceOrder(SQLModel, table=True):
    """A PayPal order that is polled until it is captured, declined or abandoned."""

    __tablename__ = "remittance_orders"

    paypal_ref: str = Field(primary_key=True)
    created_at: datetime
    poll_at: datetime = Field(index=True)


class RemittanceDispute(SQLModel, table=True):
    """The latest known state of a Dispute, for one of the transfers that it names."""

    __tablename__ = "remittance_disputes"
    __table_args__ = (
        UniqueConstraint("transfer_id", "paypal_ref"),
        Index("ix_remittance_disputes_queue", "status", "created_at", "id"),
    )

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    paypal_ref: str = Field(index=True)
    transfer_id: UUID = Field(foreign_key="remittance_transfers.id")
    user_id: UUID | None = Field(foreign_key="users.id", index=True)
    status: DisputeStatus = Field(sa_type=create_enum_type(DisputeStatus))
    reason: str
    currency: str
    amount: Decimal = Field(sa_type=DecimalText)
    # fee_usd totals the fees that the ledger already includes.
    fee_usd: Decimal = Field(default=ZERO, sa_type=DecimalText)
    # settlement_usd is what PayPal took for the sender after a loss, and has not returned.
    settlement_usd: Decimal = Field(default=ZERO, sa_type=DecimalText)
    response_due_at: datetime | None
    # reported_at is PayPal's update_time, which orders its reports.
    reported_at: datetime | None
    created_at: datetime
