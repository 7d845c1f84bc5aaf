import csv
from collections.abc import Iterable, Sequence
from datetime import datetime
from types import SimpleNamespace

from canji.core.clock import LAGOS_TIME_ZONE
from canji.core.spreadsheets import BYTE_ORDER_MARK


class CsvBuffer:
    """Collects rows as UTF-8, because a str of the same text takes up to four times the memory."""

    def __init__(self) -> None:
        self.content = content = bytearray()
        # A bound method here would make a reference cycle, which would keep content allocated.
        output = SimpleNamespace(write=lambda line: content.extend(line.encode()))
        self.write_row = csv.writer(output, quoting=csv.QUOTE_ALL).writerow


def join_csv_buffers(columns: Sequence[str], buffers: Iterable[CsvBuffer]) -> bytes:
    header = CsvBuffer()
    header.write_row(columns)
    return b"".join(
        [
            BYTE_ORDER_MARK.encode(),
            header.content,
            *(buffer.content for buffer in buffers),
        ]
    )


def format_csv_time(timestamp: datetime) -> str:
    """Return "2027-01-08 09:38:00" in Africa/Lagos."""
    return timestamp.astimezone(LAGOS_TIME_ZONE).isoformat(" ")[:19]
