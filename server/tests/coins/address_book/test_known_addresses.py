import pytest

from dev.fakes.rail import RailMode, RailName
from tests.support.coins import (
    ETHEREUM_ADDRESS,
    dispatch_sends,
    get_deposit_address,
    parse_address,
    save_address,
    send_coins,
)

POISONED_ADDRESS = "0x6e34ceeeeeeeeeeeeeeeeeeeeeeeeeeeeeee138f"


@pytest.fixture
def customer(create_customer):
    return create_customer(ETH="1")


def pay_address(environment, customer, address=ETHEREUM_ADDRESS):
    send_coins(customer, "0.005", address=address).raise_for_status()
    dispatch_sends(environment.dependencies)


def get_lookalike(customer, address, asset_code="ETH"):
    parsed = parse_address(customer, address, asset_code).json()
    return parsed["lookalikeAddress"], parsed["lookalikeLabel"]


@pytest.mark.parametrize(
    "address",
    [
        POISONED_ADDRESS,
        "0x11111111111111111111111111111111119c138f",
        "0xe634c4cc3346b156cc1277d88e938bfd589c138f",
        "0x6e34c4cc3346b156cc1277d88e938bfd589c183f",
        "0xe634c4cc3346b156cc1277d88e938bfd589c183f",
        "0x634c4cc3346b156cc1277d88e938bfd589c138ff",
    ],
)
def test_imitation_or_typo_of_saved_address_is_reported(customer, address):
    save_address(customer)

    assert get_lookalike(customer, address) == (ETHEREUM_ADDRESS, "Ledger")


@pytest.mark.parametrize(
    "address",
    ["0x6e34000000000000000000000000000000000000", "0x111100000000000000000000000000000000138f"],
)
def test_address_with_one_short_matching_end_is_not_reported(customer, address):
    save_address(customer)

    assert get_lookalike(customer, address) == (None, None)


def test_imitation_of_paid_address_is_reported_for_any_coin(environment, customer):
    pay_address(environment, customer)

    assert get_lookalike(customer, POISONED_ADDRESS, "USDT") == (ETHEREUM_ADDRESS, None)


def test_imitation_of_paid_deposit_address_is_reported(environment, customer, create_customer):
    address = get_deposit_address(create_customer(), "ETH")
    pay_address(environment, customer, address)

    imitation = f"{address[:6]}{'e' * 32}{address[-4:]}".lower()

    assert get_lookalike(customer, imitation) == (address, None)


def test_paid_address_is_not_reported_when_its_imitation_is_saved(environment, customer):
    pay_address(environment, customer)
    save_address(customer, address=POISONED_ADDRESS)

    parsed = parse_address(customer, ETHEREUM_ADDRESS, "ETH").json()

    assert (parsed["wasPaid"], parsed["lookalikeAddress"]) == (True, None)


def test_saved_address_is_not_reported_when_its_imitation_was_paid(environment, customer):
    save_address(customer)
    pay_address(environment, customer, POISONED_ADDRESS)

    assert get_lookalike(customer, ETHEREUM_ADDRESS) == (None, None)


@pytest.mark.parametrize("mode", [RailMode.FAIL, RailMode.TIMEOUT])
def test_uncompleted_send_does_not_make_imitation_known(environment, customer, mode):
    save_address(customer)
    environment.rails[RailName.CHAINS].set_mode(mode)
    pay_address(environment, customer, POISONED_ADDRESS)

    assert get_lookalike(customer, POISONED_ADDRESS) == (ETHEREUM_ADDRESS, "Ledger")


def test_closest_known_address_is_reported(customer):
    save_address(customer, "Ada", POISONED_ADDRESS)
    save_address(customer)

    typo = ETHEREUM_ADDRESS.lower().replace("b156", "b165")

    assert get_lookalike(customer, typo) == (ETHEREUM_ADDRESS, "Ledger")


def test_addresses_of_another_customer_are_not_compared(environment, customer, create_customer):
    save_address(customer)
    pay_address(environment, customer)

    assert get_lookalike(create_customer(), POISONED_ADDRESS) == (None, None)


@pytest.mark.parametrize(("asset_code", "expected_label"), [("ETH", "Ledger"), ("USDT", None)])
def test_saved_label_belongs_to_the_selected_coin(customer, asset_code, expected_label):
    save_address(customer)

    parsed = parse_address(customer, ETHEREUM_ADDRESS.lower(), asset_code).json()

    assert (parsed["isKnown"], parsed["savedLabel"]) == (True, expected_label)
