from canji.integrations.chains.keys import AccountKeys


class EthereumKeys(AccountKeys):
    """BNB Smart Chain uses the same keys, so a customer has one address on both networks."""

    ACCOUNT_PATH = "m/44'/60'/0'"

    def derive_address(self, path: str) -> str:
        return self.derive_public_key(path).to_checksum_address()
