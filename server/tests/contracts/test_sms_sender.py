import pytest

from canji.integrations.provider import ProviderError
from canji.integrations.sms.http import HttpSmsSender
from dev.fakes.outbox import Outbox
from dev.fakes.rail import RailMode, RailName


@pytest.fixture
def sms_sender(select_adapter, environment):
    return select_adapter(environment.sms_sender, HttpSmsSender)


def test_send_sms_delivers_text(sms_sender, environment):
    sms_sender.send_sms(phone="+2348031234567", text="481902 is your code")

    [message] = Outbox(environment.store).list_messages()
    assert (message.to, message.text) == ("+2348031234567", "481902 is your code")


def test_send_sms_raises_provider_error_in_outage(sms_sender, environment):
    environment.rails[RailName.SMS].set_mode(RailMode.FAIL)

    with pytest.raises(ProviderError):
        sms_sender.send_sms(phone="+2348031234567", text="481902 is your code")
