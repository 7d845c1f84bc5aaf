import pytest

from tests.support.responses import get_error
from tests.support.uploads import JPEG_CONTENT, PDF_CONTENT, PNG_CONTENT, upload_file


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (JPEG_CONTENT, ("image/jpeg", "card.jpg")),
        (b"\xff\xd8\xff\xe1\x00\x10Exif\x00" + bytes(32), ("image/jpeg", "card.jpg")),
        (b"\xff\xd8\xff\xdb\x00\x43" + bytes(32), ("image/jpeg", "card.jpg")),
        (PNG_CONTENT, ("image/png", "card.png")),
        (PDF_CONTENT, ("application/pdf", "card.pdf")),
    ],
)
def test_content_decides_type_and_extension(create_customer, content, expected):
    upload = upload_file(create_customer(), content, "card.html", "text/html").json()

    assert (upload["contentType"], upload["fileName"]) == expected


@pytest.mark.parametrize(
    "content",
    [b"", b"plain text", b"<html><script></script></html>", b"<svg></svg>", b"GIF89a" + bytes(9)],
)
def test_upload_rejects_other_content_declared_as_png(create_customer, content):
    assert get_error(upload_file(create_customer(), content)) == (422, "file_type_unsupported")


@pytest.mark.parametrize(
    ("size_bytes", "expected"),
    [
        (5_242_880, (200, None)),
        (5_242_881, (413, "payload_too_large")),
        (6_000_000, (413, "payload_too_large")),
    ],
)
def test_upload_enforces_size_limit(create_customer, size_bytes, expected):
    content = PNG_CONTENT.ljust(size_bytes, b"\0")

    assert get_error(upload_file(create_customer(), content)) == expected


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("../../card.png", "card.png"),
        ("Káàdì ìdánimọ̀.png", "Káàdì ìdánimọ̀.png"),
        ("card\u202egpj.exe", "cardgpj.png"),
        ("My%20K%C3%A1%C3%A0d%C3%AC.png", "My Káàdì.png"),
        ("..%2Fcard%00.png", "card.png"),
        (" .png", "document.png"),
        ("a" * 300, "a" * 100 + ".png"),
    ],
)
def test_upload_sanitizes_file_name(create_customer, file_name, expected):
    assert upload_file(create_customer(), file_name=file_name).json()["fileName"] == expected


def test_owner_downloads_file_as_attachment(create_customer):
    customer = create_customer()
    upload_id = upload_file(customer, PDF_CONTENT, "my; id.pdf").json()["id"]

    response = customer.get(f"/v1/uploads/{upload_id}")

    assert response.content == PDF_CONTENT
    assert response.headers["content-disposition"] == "attachment; filename*=UTF-8''my%3B%20id.pdf"
    assert response.headers["x-content-type-options"] == "nosniff"


def test_download_hides_upload_of_another_user(create_customer):
    upload_id = upload_file(create_customer()).json()["id"]

    assert get_error(create_customer().get(f"/v1/uploads/{upload_id}")) == (404, "not_found")
