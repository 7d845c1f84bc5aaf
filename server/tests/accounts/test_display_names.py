import pytest

from canji.accounts.users.models import User
from canji.accounts.users.names import get_display_name


@pytest.mark.parametrize(
    ("legal_name", "expected"),
    [
        ("Adaeze Chioma Okafor", "Adaeze O."),
        ("Emeka Obi Jr", "Emeka O."),
        ("EMEKA OBI (JNR.)", "EMEKA O."),
        ("Emeka", "Emeka"),
    ],
)
def test_display_name_has_the_initial_of_the_surname(legal_name, expected):
    assert get_display_name(User(legal_name=legal_name)) == expected
