from canji.accounts.users.models import User
from canji.core.display_text import sanitize_text

NAME_SUFFIXES = {"jr", "jnr", "sr", "snr", "ii", "iii"}


def get_display_name(user: User) -> str:
    """Return the first name and last initial of user, or a masked number without a name."""
    if user.legal_name is None:
        return f"{user.phone[:4]} ··· {user.phone[-4:]}"
    first_name, *other_names = sanitize_text(user.legal_name).split()
    initials = [name[0] for name in other_names if name.strip("().").lower() not in NAME_SUFFIXES]
    return f"{first_name} {initials[-1]}." if initials else first_name
