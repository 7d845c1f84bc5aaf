import pytest

from tests.integration.harness.ethereum import run_anvil_node
from tests.integration.harness.litecoin import run_litecoin_node


@pytest.fixture(scope="module")
def litecoin(tmp_path_factory):
    with run_litecoin_node(tmp_path_factory.mktemp("litecoin")) as node:
        yield node


@pytest.fixture(scope="module")
def anvil(tmp_path_factory):
    with run_anvil_node(tmp_path_factory.mktemp("anvil")) as node:
        yield node
