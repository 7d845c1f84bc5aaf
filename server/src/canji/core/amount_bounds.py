from decimal import Decimal

from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode


def enforce_minimum(amount: Decimal, minimum: Decimal, asset_code: AssetCode) -> None:
    """Raises below_minimum. Exactly minimum passes."""
    if amount < minimum:
        message = f"amount={amount:f} is below minimum={minimum:f} {asset_code}"
        raise ApiError(ErrorCode.BELOW_MINIMUM, message, asset_code=asset_code, limit=minimum)


def enforce_maximum(amount: Decimal, maximum: Decimal, asset_code: AssetCode) -> None:
    """Raises above_maximum. Exactly maximum passes."""
    if amount > maximum:
        message = f"amount={amount:f} exceeds maximum={maximum:f} {asset_code}"
        raise ApiError(ErrorCode.ABOVE_MAXIMUM, message, asset_code=asset_code, limit=maximum)
