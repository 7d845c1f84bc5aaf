from canji.accounts.users.models import User
from canji.core.display_text import sanitize_text


def get_display_name(user: User) -> str:
    """Return the first name and last initial of user, or a masked number without a name."""
    if user.legal_name is None:
        return f"{user.phone[:4]} ··· {user.phone[-4:]}"
    first_name, *other_names = sanitize_text(user.legal_name).split()
    return f"{first_name} {other_names[-1][0]}." if other_names else first_name
