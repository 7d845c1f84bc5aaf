"""The dev entry: the production app on fake providers, migrated and seeded."""

import hashlib
import logging

import typer
import uvicorn

from canji.core.database import IN_MEMORY_URL
from dev.app import create_dev_app
from dev.environment import IN_MEMORY_PATH, DevEnvironment
from dev.logins import describe_logins
from dev.schema import SERVER_DIRECTORY, migrate_database
from dev.seed.runner import seed_database
from dev.settings import API_PORT, PREVIEW_URL, create_dev_settings
from dev.treasury import open_treasury

DATA_DIRECTORY = SERVER_DIRECTORY / ".data"


def main(
    host: str = "127.0.0.1",
    port: int = API_PORT,
    in_memory: bool = False,
    seed: bool = True,
    database_url: str = f"sqlite:///{DATA_DIRECTORY / 'canji.sqlite3'}",
    preview_url: str = PREVIEW_URL,
) -> None:
    logging.basicConfig(level=logging.WARNING)
    settings = create_dev_settings(
        IN_MEMORY_URL if in_memory else database_url, port=port, preview_url=preview_url
    )
    environment = DevEnvironment(
        settings, state_path=IN_MEMORY_PATH if in_memory else _create_state_path(database_url)
    )
    migrate_database(environment.dependencies.database)
    if seed:
        seed_database(environment)
    open_treasury(environment)
    environment.run_due_jobs()

    addresses = [
        f"App preview: {preview_url}",
        f"Simulator: {settings.public_url}/dev",
        f"Admin console: {settings.public_url}/admin",
    ]
    print("", *addresses, "", *describe_logins(), "", sep="\n", flush=True)
    with environment.job_runner.run_in_background(environment.dependencies):
        uvicorn.run(create_dev_app(environment), host=host, port=port, log_level="warning")


def _create_state_path(database_url: str) -> str:
    """Return where the fakes keep the records that belong with database_url."""
    DATA_DIRECTORY.mkdir(exist_ok=True)
    digest = hashlib.sha256(database_url.encode()).hexdigest()[:12]
    return str(DATA_DIRECTORY / f"fakes-{digest}.sqlite3")


if __name__ == "__main__":
    typer.run(main)
