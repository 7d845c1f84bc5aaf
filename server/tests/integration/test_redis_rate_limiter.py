import pytest

from canji.core.errors import ApiError
from canji.production.redis_rate_limiter import RedisRateLimiter
from tests.integration.harness.deployment import create_redis_process

pytestmark = pytest.mark.integration


@pytest.fixture
def redis(tmp_path):
    with create_redis_process(tmp_path) as process:
        process.wait_for_port()
        yield process


@pytest.fixture
def create_limiter(redis):
    return lambda: RedisRateLimiter(f"redis://127.0.0.1:{redis.port}")


def count_request(limiter):
    limiter.enforce_limit("1/hour", scope="test", key="user")


def test_limiters_share_counters(create_limiter):
    count_request(create_limiter())

    with pytest.raises(ApiError, match="exceeds rate=1/hour"):
        count_request(create_limiter())


def test_refund_frees_one_request_in_every_process(create_limiter):
    count_request(create_limiter())

    create_limiter().refund_request("1/hour", scope="test", key="user")

    count_request(create_limiter())
    with pytest.raises(ApiError, match="exceeds rate=1/hour"):
        count_request(create_limiter())


def test_limit_holds_within_process_while_redis_hangs(create_limiter, redis):
    limiter = create_limiter()

    with redis.simulate_hang():
        count_request(limiter)
        with pytest.raises(ApiError, match="exceeds rate=1/hour"):
            count_request(limiter)
