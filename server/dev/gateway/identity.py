from fastapi import APIRouter

from canji.integrations.identity.http import IdentityCheckReply
from canji.integrations.identity.protocol import IdentityClaim
from dev.environment import AppEnvironment

router = APIRouter()


@router.post("/identity-checks")
def create_identity_check(claim: IdentityClaim, environment: AppEnvironment) -> IdentityCheckReply:
    return IdentityCheckReply(registered_name=environment.identity_verifier.verify_identity(claim))
