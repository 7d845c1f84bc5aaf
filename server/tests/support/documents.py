import csv
import io
from base64 import b64decode
from contextlib import closing
from urllib.parse import urlsplit

import pypdfium2
import zxingcpp
from markupsafe import Markup


def request_statement(
    customer, from_date="2027-01-08", to_date="2027-01-08", asset_code=None, path="/v1/statements"
):
    return customer.post(path, {"fromDate": from_date, "toDate": to_date, "assetCode": asset_code})


def request_pdf(customer, *dates, asset_code=None):
    return request_statement(customer, *dates, asset_code=asset_code, path="/v1/statements/pdf")


def share_receipt(customer, transaction_id):
    return customer.post(f"/v1/transactions/{transaction_id}/shared-receipt")


def read_columns(response, *columns):
    rows = csv.DictReader(io.StringIO(response.json()["csv"].removeprefix("\ufeff"), newline=""))
    return [tuple(row[column] for column in columns) for row in rows]


def read_content(response):
    return b64decode(response.raise_for_status().json()["contentBase64"])


def read_pdf_pages(response):
    """Return the text of each page, with single spaces between its words."""
    with closing(pypdfium2.PdfDocument(read_content(response))) as document:
        return [" ".join(page.get_textpage().get_text_range().split()) for page in document]


def decode_qr_codes(image):
    return [barcode.text for barcode in zxingcpp.read_barcodes(image)]


def open_verification_page(client, response):
    return client.get(urlsplit(response.json()["verificationUrl"]).path)


def read_verification_page(client, response):
    return Markup(open_verification_page(client, response).raise_for_status().text).striptags()
