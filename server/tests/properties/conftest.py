import pytest


@pytest.fixture
def disable_rate_limits(environment, monkeypatch):
    """A rate limit would answer most requests before the route's own code runs."""
    rate_limiter = environment.dependencies.rate_limiter
    monkeypatch.setattr(rate_limiter, "enforce_limit", lambda *_args, **_options: None)
