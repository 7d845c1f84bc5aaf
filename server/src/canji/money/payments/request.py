"""The FastAPI dependency of every money POST."""

import hashlib
import json
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request

from canji.accounts.sessions.authentication import OnboardedSession
from canji.accounts.users.models import UserSnapshot
from canji.core.schemas import ApiModel
from canji.dependencies import AppDependencies, Dependencies
from canji.money.payments.debits import DebitKey

CREDENTIAL_FIELDS = {"pin", "passkey_assertion"}

IdempotencyKey = Annotated[UUID, Header(alias="Idempotency-Key")]


@dataclass(frozen=True)
class DebitRequest:
    dependencies: Dependencies
    user: UserSnapshot
    session_id: UUID
    idempotency_key: UUID
    path: str

    def build_key(self, body: ApiModel) -> DebitKey:
        """The fingerprint covers the path and body, so a retry can use another credential."""
        fields = body.model_dump(mode="json", exclude=CREDENTIAL_FIELDS, exclude_none=True)
        content = json.dumps([self.path, fields], sort_keys=True).encode()
        return DebitKey(
            user_id=self.user.id,
            idempotency_key=self.idempotency_key,
            fingerprint=hashlib.sha256(content).hexdigest(),
        )


async def get_debit_request(
    request: Request,
    session: OnboardedSession,
    dependencies: AppDependencies,
    idempotency_key: IdempotencyKey,
) -> DebitRequest:
    return DebitRequest(dependencies, session.user, session.id, idempotency_key, request.url.path)


CurrentDebit = Annotated[DebitRequest, Depends(get_debit_request)]
