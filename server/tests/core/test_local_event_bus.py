from contextlib import AsyncExitStack
from unittest.mock import patch
from uuid import uuid4

import pytest

from canji.core.events import LiveEvent, Topic
from canji.core.local_event_bus import LocalEventBus, Subscription

PRICE_EVENT = LiveEvent(topics=[Topic.PRICES])
USER_ID = uuid4()


async def list_delays(subscriber_count, user_id):
    bus = LocalEventBus()
    async with AsyncExitStack() as stack:
        for _ in range(subscriber_count):
            await stack.enter_async_context(bus.subscribe_user(USER_ID))
        with patch.object(Subscription, "deliver_event") as deliver_event:
            bus.publish_event(user_id, PRICE_EVENT)
    return [call.args[1] for call in deliver_event.call_args_list]


@pytest.mark.parametrize(
    ("subscriber_count", "expected_first_second_count", "expected_last_delay"),
    [(1, 1, 0), (100, 40, 2.475), (2_000, 40, 49.975), (4_000, 80, 49.9875)],
)
async def test_broadcast_is_spread(
    subscriber_count, expected_first_second_count, expected_last_delay
):
    delays = await list_delays(subscriber_count, user_id=None)

    assert sum(delay < 1 for delay in delays) == expected_first_second_count
    assert delays[-1] == pytest.approx(expected_last_delay)


async def test_event_of_one_user_is_not_spread():
    assert await list_delays(3, USER_ID) == [0, 0, 0]


async def test_delayed_broadcast_does_not_block_a_later_event():
    subscription = Subscription()
    subscription.deliver_event(PRICE_EVENT, 3_600)
    subscription.deliver_event(LiveEvent(topics=[Topic.SUPPORT]), 0)

    assert (await anext(subscription.read_events())).topics == ["Support"]
