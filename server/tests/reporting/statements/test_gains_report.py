import pytest
from sqlmodel import delete

from canji.money.prices.models import PriceRecord
from canji.reporting.statements import limits
from tests.support.documents import read_columns, read_pdf_pages, read_verification_page
from tests.support.prices import refresh_price
from tests.support.responses import get_error
from tests.support.trades import execute_swap

COLUMNS = ("Asset", "Quantity", "Proceeds (NGN)", "Cost (NGN)", "Gain (NGN)")


@pytest.fixture
def trader(environment, create_customer):
    """Bought 99 USDT for ₦155,000, then sold half at ₦1,600."""
    customer = create_customer(NGN="155000")
    execute_swap(customer, "155000", "NGN", "USDT")
    refresh_price(environment, "NGN", "1600")
    execute_swap(customer, "49.5", "USDT", "NGN")
    return customer


@pytest.mark.parametrize(
    ("year", "expected_rows"),
    [(2026, []), (2027, [("USDT", "49.500000", "78408.00", "77500.01", "907.99")])],
)
def test_csv_lists_the_sales_of_its_year(trader, year, expected_rows):
    assert read_columns(trader.post("/v1/gains-reports", {"year": year}), *COLUMNS) == expected_rows


def test_pdf_and_its_page_have_the_same_totals(client, trader):
    response = trader.post("/v1/gains-reports/pdf", {"year": 2027})

    totals = "Sales and swaps 1 Proceeds ₦78,408.00 Cost ₦77,500.01 Gain or loss ₦907.99"
    assert totals in read_pdf_pages(response)[0]
    assert totals in read_verification_page(client, response)


def test_sale_with_an_unknown_cost_is_left_out_of_the_totals(environment, create_customer):
    customer = create_customer(BTC="0.01")
    execute_swap(customer)
    with environment.dependencies.begin_write() as uow:
        uow.session.exec(delete(PriceRecord))

    [page] = read_pdf_pages(customer.post("/v1/gains-reports/pdf", {"year": 2027}))

    assert "Proceeds ₦0.00 Cost ₦0.00 Gain or loss ₦0.00" in page
    assert "because a price is unknown: 1" in page
    assert "1,479,258.00 Unknown Unknown" in page


def test_year_over_the_row_limit_is_refused(monkeypatch, trader):
    monkeypatch.setattr(limits, "MAX_PDF_ROW_COUNT", 0)

    response = trader.post("/v1/gains-reports/pdf", {"year": 2027})

    assert get_error(response) == (422, "statement_too_large")
