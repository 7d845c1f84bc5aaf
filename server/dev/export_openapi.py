"""Writes openapi.json, from which the app's API client is generated."""

import json

from canji.app import create_app
from canji.core.database import IN_MEMORY_URL
from dev.environment import DevEnvironment
from dev.schema import SERVER_DIRECTORY
from dev.settings import create_dev_settings


def main() -> None:
    settings = create_dev_settings(IN_MEMORY_URL)
    environment = DevEnvironment(settings)
    document = create_app(environment.dependencies).openapi()
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    main()
