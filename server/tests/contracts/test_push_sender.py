from unittest.mock import Mock

import pytest

from canji.integrations.provider import ProviderError
from canji.integrations.push.http import HttpPushSender
from canji.integrations.push.protocol import PushMessage, PushPlatform
from dev.fakes.rail import RailMode, RailName


@pytest.fixture
def push_sender(select_adapter, environment):
    return select_adapter(environment.push_sender, HttpPushSender)


def create_message(device_token="phone-1"):
    return PushMessage(
        reference=f"1:{device_token}",
        platform="ios",
        device_token=device_token,
        title="Paid",
        body="₦1,000.00 to Ọlá",
        data={"category": "transaction"},
    )


def test_repeated_reference_is_delivered_once(push_sender, environment):
    for _ in range(2):
        assert push_sender.send_messages([create_message()]) == set()

    assert environment.push_sender.list_messages() == [create_message()]


def test_invalid_device_token_does_not_stop_the_batch(push_sender, environment):
    invalid_device_tokens = push_sender.send_messages([create_message("invalid"), create_message()])

    assert invalid_device_tokens == {"invalid"}
    assert environment.push_sender.list_messages() == [create_message()]


def test_send_messages_raises_provider_error_in_outage(push_sender, environment):
    environment.rails[RailName.PUSH].set_mode(RailMode.FAIL)

    with pytest.raises(ProviderError):
        push_sender.send_messages([create_message()])


def test_gateway_receives_a_high_priority_android_notification():
    client = Mock()
    message = create_message().model_copy(update={"platform": PushPlatform.ANDROID})

    HttpPushSender(client).send_messages([message])

    [sent_message] = client.send_request.call_args.kwargs["body"].messages
    assert sent_message.payload["message"] == {
        "token": "phone-1",
        "notification": {"title": "Paid", "body": "₦1,000.00 to Ọlá"},
        "data": {"channelId": "account", "body": '{"category": "transaction"}'},
        "android": {"priority": "high", "notification": {"channel_id": "account"}},
    }
