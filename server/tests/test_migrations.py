from io import StringIO

from alembic import command

from dev.schema import create_alembic_config


def test_migrations_match_models(environment):
    config = create_alembic_config(environment.dependencies.database)
    config.stdout = StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"
