from contextlib import nullcontext

import pytest

from canji.core.errors import ApiError, ErrorCode
from canji.core.rate_limiting import RateLimiter
from canji.integrations.provider import ProviderError


@pytest.mark.parametrize(
    ("error", "expected_outcome"),
    [
        (ProviderError("timeout"), nullcontext()),
        (ApiError(ErrorCode.PRICES_STALE, "stale"), nullcontext()),
        (ApiError(ErrorCode.NOT_FOUND, "absent"), pytest.raises(ApiError, match="exceeds rate")),
    ],
)
def test_failed_attempt_counts_only_after_a_client_error(error, expected_outcome):
    limiter = RateLimiter("memory://")
    with pytest.raises(type(error)), limiter.count_attempt("1/hour", scope="test", key="user"):
        raise error

    with expected_outcome:
        limiter.enforce_limit("1/hour", scope="test", key="user")
