"""Reconciles a deployment several times a second, where its worker would wait 5 minutes."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager
from dataclasses import replace
from threading import Event

from pydantic import SecretStr

from canji.back_office.treasury.jobs import reconcile_holdings
from canji.back_office.treasury.readings import load_readings
from canji.integrations.banks.http import HttpBankRail
from canji.integrations.billers.http import HttpBiller
from canji.integrations.gateway_client import GatewayClient
from dev.environment import DevEnvironment
from dev.gateway.app import GATEWAY_API_KEY
from dev.settings import create_dev_settings
from dev.treasury import add_capital_to_fakes
from tests.support.treasury import BANK, BILLER, open_holdings

READING_INTERVAL_SECONDS = 0.2


@contextmanager
def open_reconciler(deployment):
    """Yield an environment on the deployment's database, bank and biller."""
    settings = deployment.settings
    with (
        closing(DevEnvironment(create_dev_settings(settings["DATABASE_URL"]))) as environment,
        closing(
            GatewayClient("gateway", settings["BANK_RAIL_URL"], SecretStr(GATEWAY_API_KEY))
        ) as client,
    ):
        add_capital_to_fakes(environment)
        environment.dependencies = replace(
            environment.dependencies,
            bank_rail=HttpBankRail(client, client),
            biller=HttpBiller(client, client),
        )
        open_holdings(environment, BANK, BILLER)
        yield environment


@contextmanager
def collect_lowest_differences(dependencies):
    """Yield a list to which each reading appends its lowest difference."""
    stop_requested, differences = Event(), []

    def take_readings():
        while not stop_requested.wait(READING_INTERVAL_SECONDS):
            reconcile_holdings(dependencies)
            with dependencies.begin_read() as uow:
                differences.append(min(item.difference for item in load_readings(uow).values()))

    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(take_readings)
        try:
            yield differences
        finally:
            stop_requested.set()
            future.result()
