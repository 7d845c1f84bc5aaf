import base64

# Databases, codecs and date arithmetic reject these values, and random generation seldom finds
# them.
EDGE_VALUES = [
    " ",
    "a\x00b",
    "٠١٢٣٤٥٦٧٨٩",
    "9" * 5_000,
    "999999999999999.99",
    "0.000000000000000001",
    "0001-01-01",
    "9999-12-31",
    base64.urlsafe_b64encode(b"0001-01-01T00:00:00+00:00 " + b"0" * 32).decode(),
    2**64,
]
# A URL can carry neither.
JSON_EDGE_VALUES = ["\ud800", None]
