"""The FastAPI dependency of every money POST."""

import hashlib
import json
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request

from canji.core.schemas import ApiModel
from canji.dependencies import AppDependencies, Dependencies
from canji.sessions.authentication import CurrentUser
from canji.users.models import UserRow

CREDENTIAL_FIELDS = {"pin", "passkey_assertion"}


@dataclass(frozen=True)
class DebitRequest:
    dependencies: Dependencies
    user: UserRow
    idempotency_key: UUID
    path: str

    def compute_fingerprint(self, body: ApiModel) -> str:
        """Identify the request by its path and body. A retry can use another credential."""
        fields = body.model_dump(mode="json", exclude=CREDENTIAL_FIELDS, exclude_none=True)
        return hashlib.sha256(json.dumps([self.path, fields], sort_keys=True).encode()).hexdigest()


async def get_debit_request(
    request: Request,
    user: CurrentUser,
    dependencies: AppDependencies,
    idempotency_key: Annotated[UUID, Header(alias="Idempotency-Key")],
) -> DebitRequest:
    return DebitRequest(dependencies, user, idempotency_key, request.url.path)


CurrentDebit = Annotated[DebitRequest, Depends(get_debit_request)]
