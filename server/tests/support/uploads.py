JPEG_CONTENT = b"\xff\xd8\xff\xe0\x00\x10JFIF\x00" + bytes(32) + b"\xff\xd9"
PNG_CONTENT = b"\x89PNG\r\n\x1a\n" + bytes(32)
PDF_CONTENT = b"%PDF-1.7\n%%EOF\n"


def upload_file(customer, content=PNG_CONTENT, file_name="card.png", content_type="image/png"):
    files = {"file": (file_name, content, content_type)}
    return customer.request("POST", "/v1/uploads", files=files)
