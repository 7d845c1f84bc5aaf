"""Frees the nonce of a hot wallet transaction whose fee has become too low.

A cancellation has the same nonce, a higher fee and no value. It pays nobody, so whichever of the
two is mined, nobody is paid twice. It is derived from the stored transaction alone, so any worker
can sign it again to find its receipt.
"""

from collections.abc import Iterator
from itertools import chain

from canji.integrations.chains.ethereum.signer import (
    Call,
    EthereumSigner,
    UnsignedTransfer,
    decode_transaction,
)
from canji.integrations.chains.keys import HOT_WALLET_PATH
from canji.integrations.chains.protocol import SignedTransaction

# Each cancellation multiplies the original's maximum fee and priority fee by one of these.
# A node accepts a replacement only if it raises both by at least 10%.
FEE_MULTIPLIERS = (2, 4, 8, 16)
# The limit covers a plain transfer's 21,000 gas and the cost of the data.
CANCELLATION_GAS = 25_000


def sign_cancellations(
    signer: EthereumSigner, transaction: SignedTransaction
) -> Iterator[SignedTransaction]:
    """Yield each cancellation, cheapest first. A sweep has none, because it blocks no send."""
    fields = decode_transaction(transaction)
    if fields.sender != signer.keys.derive_address(HOT_WALLET_PATH):
        return
    for multiplier in FEE_MULTIPLIERS:
        cancellation = UnsignedTransfer(
            sender_path=HOT_WALLET_PATH,
            # Two transactions with one nonce must not share a cancellation and both post its fee.
            call=Call(fields.sender, value=0, data=transaction.transaction_hash),
            gas=CANCELLATION_GAS,
            max_fee_per_gas=fields.max_fee_per_gas * multiplier,
            priority_fee_per_gas=fields.max_priority_fee_per_gas * multiplier,
        )
        yield signer.sign_with_nonce(cancellation, fields.nonce)


def select_candidate(signer: EthereumSigner, transaction: SignedTransaction) -> SignedTransaction:
    """Return the cheapest of transaction and its cancellations that pays the current price.

    That price is the base fee. Where the base fee is zero, it is the suggested priority fee.
    """
    node = signer.node
    price = node.get_block("latest").base_fee_per_gas or node.get_quantity(
        "eth_maxPriorityFeePerGas"
    )
    for candidate in chain([transaction], sign_cancellations(signer, transaction)):
        if decode_transaction(candidate).max_fee_per_gas >= price:
            return candidate
    return transaction
