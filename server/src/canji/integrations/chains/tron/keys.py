from canji.core.tron_addresses import encode_tron_address
from canji.integrations.chains.keys import AccountKeys


class TronKeys(AccountKeys):
    ACCOUNT_PATH = "m/44'/195'/0'"

    def derive_address(self, path: str) -> str:
        return encode_tron_address(self.derive_public_key(path).to_canonical_address())
