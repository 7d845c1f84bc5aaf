from decimal import Decimal

import pytest

from canji.back_office.support.answers import AnswerTopic
from canji.core.assets import Network


def get_answers(customer):
    items = customer.get("/v1/support/answers").json()["items"]
    return {item["topic"]: item["text"] for item in items}


def test_every_topic_has_an_answer(create_customer):
    assert set(get_answers(create_customer())) == set(AnswerTopic)


@pytest.mark.parametrize(
    ("kyc_tier", "topic", "expected_text"),
    [
        (0, "fees", "Buying, selling and swapping cost 1%"),
        (0, "funding", "₦100 to ₦1,000,000 by USSD"),
        (0, "limits", "Your BVN or NIN raises it to ₦500,000."),
        (1, "limits", "Lagos. An approved ID document raises it to ₦5,000,000."),
        (2, "limits", "Lagos. The smallest withdrawal is ₦1,000."),
        (0, "remittances", "over $200 in 30 days is held for 72 hours"),
        (1, "remittances", "over $1,000 in 30 days"),
        (0, "loans", "from 2% for 14 days to 5% for 90."),
    ],
)
def test_answer_has_the_figures_of_the_tier(create_customer, kyc_tier, topic, expected_text):
    assert expected_text in get_answers(create_customer(kyc_tier=kyc_tier))[topic]


def test_limit_follows_the_setting(environment, create_customer):
    limits = (Decimal(20_000), Decimal(300_000), Decimal(900_000))
    environment.dependencies.settings.daily_limits_ngn = limits

    assert get_answers(create_customer())["limits"].startswith("Your limit is ₦20,000 a day")


def test_arrival_times_name_only_offered_networks(environment, create_customer):
    environment.dependencies.settings.disabled_networks = frozenset(Network) - {Network.BITCOIN}

    text = get_answers(create_customer())["coin_deposits"]

    assert text.endswith("may be lost.\n\nBitcoin: about 30 min")


def test_contact_has_only_the_numbers_that_are_set(client, environment):
    environment.dependencies.settings.support_phone = None

    contact = client.get("/v1/support/contact").json()

    assert (contact["phone"], contact["whatsapp"]) == (None, "+12025550144")
