import html
import re
from contextlib import closing

import pytest

from dev.seed.runner import seed_database
from tests.support.environment import create_test_environment
from tests.support.staff import Staff


@pytest.fixture
def unchecked_environment(database_url):
    """Overrides the shared fixture, whose stored prices would collide with the seed's."""
    with closing(create_test_environment(database_url)) as environment:
        yield environment


@pytest.fixture
def seeded_staff(client, environment):
    """The printed staff login, signed in with the code on the simulator page."""
    seed_database(environment)
    code = re.search(r'id="staff-code">(\d+)<', client.get("/dev").text)[1]
    staff = Staff(client)
    staff.sign_in(email="ops@example.com", password="marigold-indigo", code=code)
    return staff


def test_every_queue_has_a_waiting_item(seeded_staff):
    assert seeded_staff.get("/").text.count('class="badge"') == 9


def test_printed_admin_approves_the_other_admins_request(seeded_staff):
    assert seeded_staff.review_request().status_code == 303


def test_every_link_leads_to_a_page(seeded_staff):
    status_by_path = {}
    unvisited_paths = {"/"}
    while unvisited_paths:
        path = unvisited_paths.pop()
        response = seeded_staff.get(html.unescape(path))
        status_by_path[path] = response.status_code
        unvisited_paths |= set(re.findall(r'href="/admin(.+?)"', response.text))
        unvisited_paths -= status_by_path.keys()

    assert set(status_by_path.values()) == {200}
