from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.coins.addresses import detection
from canji.coins.addresses.schemas import AddressDetectionRequest, DetectedAddress
from canji.core.events import Topic
from canji.core.pagination import Page
from canji.dependencies import AppDependencies

router = APIRouter(tags=[Topic.ADDRESSES])


@router.post("/addresses/detect")
def detect_addresses(
    body: AddressDetectionRequest, _user: CurrentUser, dependencies: AppDependencies
) -> Page[DetectedAddress]:
    """List the coins that an address or payment URI is valid for. Changes nothing."""
    return Page(items=detection.detect_addresses(body.address_or_uri, dependencies.settings))
