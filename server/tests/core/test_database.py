from contextlib import ExitStack

from sqlmodel import func, select

from canji.accounts.users.models import User
from canji.core.sqlite import POOL_SIZE
from tests.support.sqlite import requires_sqlite


def count_users(uow):
    return uow.session.exec(select(func.count()).select_from(User)).one()


async def test_read_does_not_wait_for_open_write(environment):
    with environment.dependencies.begin_write():
        assert await environment.dependencies.run_read(count_users) == 0


@requires_sqlite
async def test_read_on_event_loop_does_not_wait_for_pooled_connection(environment):
    with ExitStack() as stack:
        for _ in range(POOL_SIZE):
            stack.enter_context(environment.dependencies.database.engine.connect())

        assert await environment.dependencies.run_bounded_read(count_users) == 0
