from decimal import Decimal

from sqlalchemy import NullPool, create_engine, text
from sqlmodel import UTCDateTime

from canji.money.prices.records import load_rates_at

SAMPLES_QUERY = text("SELECT sampled_at, code, value FROM price_samples").columns(
    sampled_at=UTCDateTime()
)


def test_every_stored_sample_becomes_a_record(request, released_database_url):
    with create_engine(released_database_url, poolclass=NullPool).connect() as connection:
        samples = connection.execute(SAMPLES_QUERY).all()

    with request.getfixturevalue("environment").dependencies.begin_read() as uow:
        tables = load_rates_at(uow, [sample.sampled_at for sample in samples])

    values = [rates.values[sample.code] for rates, sample in zip(tables, samples, strict=True)]
    assert len(values) == 10
    assert values == [Decimal(sample.value) for sample in samples]
