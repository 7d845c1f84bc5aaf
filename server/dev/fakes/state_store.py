"""Storage for the fakes' own records, separate from the product's database."""

import sqlite3
import threading
from collections.abc import Callable
from functools import cache
from typing import Any, Generic, TypeVar

from pydantic import TypeAdapter

ValueT = TypeVar("ValueT")

# Adapters are cached, because every test builds the fakes again. Their type is Any, because one
# cache holds every type.
get_type_adapter: Callable[[type], TypeAdapter[Any]] = cache(TypeAdapter)


class StateStore:
    def __init__(self, path: str) -> None:
        self._connection = sqlite3.connect(path, check_same_thread=False, isolation_level=None)
        # The lock is reentrant, so that a fake can hold it across a read and a write.
        self.lock = threading.RLock()
        self.execute_sql("PRAGMA synchronous=OFF")
        self.execute_sql(
            "CREATE TABLE IF NOT EXISTS records (name, key, value, PRIMARY KEY (name, key))"
        )

    def execute_sql(self, sql: str, *parameters: str | bytes) -> list[bytes]:
        with self.lock:
            return [row[0] for row in self._connection.execute(sql, parameters)]

    def close(self) -> None:
        self._connection.close()


class Collection(Generic[ValueT]):
    """A named map from strings to values of one type, in insertion order."""

    def __init__(self, store: StateStore, name: str, value_type: type[ValueT]) -> None:
        self._store = store
        self._name = name
        self._adapter: TypeAdapter[ValueT] = get_type_adapter(value_type)

    def find_value(self, key: str) -> ValueT | None:
        sql = "SELECT value FROM records WHERE name = ? AND key = ?"
        rows = self._store.execute_sql(sql, self._name, key)
        return self._adapter.validate_json(rows[0]) if rows else None

    def list_values(self) -> list[ValueT]:
        sql = "SELECT value FROM records WHERE name = ? ORDER BY rowid"
        return [
            self._adapter.validate_json(row) for row in self._store.execute_sql(sql, self._name)
        ]

    def set_value(self, key: str, value: ValueT) -> None:
        sql = (
            "INSERT INTO records VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET value = excluded.value"
        )
        self._store.execute_sql(sql, self._name, key, self._adapter.dump_json(value))
