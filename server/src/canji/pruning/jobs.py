"""Deletes rows that nothing reads any more. Records of money are never pruned."""

from datetime import timedelta
from typing import TypeVar

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import SQLModel, and_, col, delete, false, select

from canji.dependencies import Dependencies
from canji.one_time_codes.models import OneTimeCode
from canji.passkeys.models import PasskeyChallenge
from canji.prices.models import PriceSample
from canji.trades.models import Quote
from canji.uploads.models import Upload

# Until then a late request is told that its quote or code expired, not that it is unknown.
EXPIRED_ROW_RETENTION = timedelta(days=1)
PRICE_SAMPLE_RETENTION = timedelta(days=30)
# SQLite has one writer, so payments wait for each batch.
BATCH_SIZE = 500

KeyT = TypeVar("KeyT")


def prune_expired_rows(dependencies: Dependencies) -> None:
    now = dependencies.clock.get_time()
    cutoff = now - EXPIRED_ROW_RETENTION
    is_abandoned_quote = and_(Quote.is_used == false(), Quote.expires_at < cutoff)
    is_old_code = col(OneTimeCode.created_at) < cutoff
    is_old_challenge = col(PasskeyChallenge.expires_at) < cutoff
    is_old_sample = col(PriceSample.sampled_at) < now - PRICE_SAMPLE_RETENTION
    is_abandoned_upload = and_(Upload.is_attached == false(), Upload.created_at < cutoff)

    _delete_rows(dependencies, Quote, col(Quote.id), is_abandoned_quote)
    _delete_rows(dependencies, OneTimeCode, col(OneTimeCode.id), is_old_code)
    _delete_rows(dependencies, PasskeyChallenge, col(PasskeyChallenge.challenge), is_old_challenge)
    _delete_rows(dependencies, PriceSample, col(PriceSample.sampled_at), is_old_sample)
    _delete_rows(dependencies, Upload, col(Upload.id), is_abandoned_upload)


def _delete_rows(
    dependencies: Dependencies,
    model: type[SQLModel],
    batch_key: Mapped[KeyT],
    condition: ColumnElement[bool],
) -> None:
    batch = select(batch_key).where(condition).limit(BATCH_SIZE)
    deleted_count = BATCH_SIZE
    while deleted_count >= BATCH_SIZE:
        with dependencies.begin_write() as uow:
            result = uow.session.connection().execute(delete(model).where(batch_key.in_(batch)))
            deleted_count = result.rowcount
