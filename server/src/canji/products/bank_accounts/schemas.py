import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from canji.core.schemas import ApiModel
from canji.integrations.banks.protocol import RailIdentifier, ResolvedAccount
from canji.money.nicknames.schemas import OptionalNickname

# The pattern matches spaces, hyphens, and the invisible direction marks that chat apps put around a
# copied number.
SEPARATOR_PATTERN = r"[\s\-\u200b-\u2015\u202a-\u202e\u2066-\u2069]"


def normalize_account_number(text: str) -> str:
    """Return text without separators. Raises ValueError unless 10 digits remain.

    The NUBAN check digit is not verified, because wallets such as OPay use phone numbers.
    """
    account_number = re.sub(SEPARATOR_PATTERN, "", text)
    if not re.fullmatch(r"[0-9]{10}", account_number):
        raise ValueError("accountNumber must have exactly 10 digits")
    return account_number


class BankAccountLookup(ApiModel):
    bank_code: RailIdentifier
    account_number: Annotated[
        str, StringConstraints(max_length=40), AfterValidator(normalize_account_number)
    ]


class BankAccountRequest(BankAccountLookup):
    is_default: bool = False
    # None keeps any nickname that the account already has.
    nickname: OptionalNickname = None


class BankAccountResponse(ResolvedAccount):
    id: UUID
    is_default: bool
    counterparty_id: UUID
    nickname: str | None
