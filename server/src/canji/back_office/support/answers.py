"""Answers to the commonest questions. Each figure comes from the rule that it describes."""

from datetime import timedelta
from decimal import Decimal
from enum import StrEnum, auto

from canji.accounts.pins.service import LOCKOUT_MINUTES, MAX_FAILED_ATTEMPT_COUNT
from canji.accounts.users.models import CREDENTIAL_CHANGE_WINDOW
from canji.core.assets import AssetCode
from canji.core.money import format_amount
from canji.core.networks import NETWORKS
from canji.core.schemas import ApiModel
from canji.core.settings import Settings
from canji.money.limits.tiers import HOLD_THRESHOLDS_USD, HOLD_WINDOW_DAYS
from canji.products.funding.ussd import MAX_USSD_AMOUNT_NGN, MIN_USSD_AMOUNT_NGN
from canji.products.loans import terms as loan_terms
from canji.products.remittances.crediting import HOLD_HOURS
from canji.products.trades.pricing import SPREAD_PCT
from canji.products.withdrawals.service import MIN_WITHDRAWAL_NGN

REVIEW_HOURS = CREDENTIAL_CHANGE_WINDOW // timedelta(hours=1)
REQUIREMENT_BY_TIER = {1: "Your BVN or NIN", 2: "An approved ID document"}


class AnswerTopic(StrEnum):
    PENDING_PAYMENT = auto()
    FUNDING = auto()
    FEES = auto()
    LIMITS = auto()
    BILLS = auto()
    WRONG_RECIPIENT = auto()
    COIN_DEPOSITS = auto()
    REMITTANCES = auto()
    INVESTMENTS = auto()
    LOANS = auto()
    FORGOTTEN_PIN = auto()
    LOST_PHONE = auto()


class Answer(ApiModel):
    topic: AnswerTopic
    question: str
    text: str
    # keywords has other words that a user may search for, separated by spaces.
    keywords: str


def build_answers(settings: Settings, kyc_tier: int) -> list[Answer]:
    """Return the answers for a user at kyc_tier, in display order."""
    return [
        *_build_payment_answers(settings, kyc_tier),
        *_build_product_answers(settings, kyc_tier),
        *_build_safety_answers(),
    ]


def _build_payment_answers(settings: Settings, kyc_tier: int) -> list[Answer]:
    return [
        Answer(
            topic=AnswerTopic.PENDING_PAYMENT,
            question="Why is my payment still pending?",
            text="The bank or network hasn’t confirmed it yet, or we’re reviewing it to keep your "
            "account safe. Its receipt in Activity says which. The money is set aside, so don’t "
            "send it again. If it can’t be paid, it comes back to your wallet and we tell you.",
            keywords="withdrawal delayed stuck slow held reversed failed refund arrived received",
        ),
        Answer(
            topic=AnswerTopic.FUNDING,
            question="How do I add Naira, and when does it show?",
            text="Transfer from any Nigerian bank to your Canji account number, or pay "
            f"{_format_fiat(MIN_USSD_AMOUNT_NGN)} to {_format_fiat(MAX_USSD_AMOUNT_NGN)} by USSD. "
            "We add it as soon as the bank confirms it. If your bank took the money and Activity "
            "shows nothing, send us the bank’s receipt.",
            keywords="fund deposit money missing debited credited reflect ussd",
        ),
        Answer(
            topic=AnswerTopic.FEES,
            question="What does Canji charge?",
            text=f"Buying, selling and swapping cost {SPREAD_PCT}%, and so does the sale in a "
            "cash-out. We charge nothing to add or withdraw Naira, send money or coins, or pay a "
            "bill. Your own bank and PayPal may take their own fees.",
            keywords="fees cost price rate commission free buy sell swap",
        ),
        Answer(
            topic=AnswerTopic.LIMITS,
            question="How much can I withdraw in a day?",
            text=_describe_limits(settings, kyc_tier),
            keywords="limit maximum minimum tier upgrade increase verify kyc bvn nin",
        ),
        Answer(
            topic=AnswerTopic.BILLS,
            question="Where is my electricity token or airtime?",
            text="A token stays on the payment’s receipt in Activity. A bill is pending until its "
            "provider confirms it, and if it fails you get the full amount back. If it says paid "
            "and you got nothing, tap Get help on the receipt.",
            keywords="bill meter light nepa prepaid units recharge data tv dstv gotv subscription",
        ),
    ]


def _build_product_answers(settings: Settings, kyc_tier: int) -> list[Answer]:
    hold_threshold = _format_fiat(HOLD_THRESHOLDS_USD[kyc_tier], AssetCode.USD)
    loan_rates = loan_terms.RATE_PCT_BY_TENOR_DAYS
    shortest_days, longest_days = min(loan_rates), max(loan_rates)
    return [
        Answer(
            topic=AnswerTopic.COIN_DEPOSITS,
            question="How long do coins take to arrive?",
            text="We add them once their network confirms them. The sender must use the coin and "
            f"network that Receive shows, or they may be lost.{_describe_arrival_times(settings)}",
            keywords="crypto deposit receive confirmations bitcoin btc eth usdt tether trc20",
        ),
        Answer(
            topic=AnswerTopic.REMITTANCES,
            question="How do I get money from abroad?",
            text="Share your PayPal link. You get the dollars less PayPal’s fee, and can keep them "
            "or convert them to Naira. A payment that takes you over "
            f"{hold_threshold} in {HOLD_WINDOW_DAYS} days is held for {HOLD_HOURS} hours, or "
            "longer if the sender disputes it.",
            keywords="paypal dollars usd remittance overseas international hold",
        ),
        Answer(
            topic=AnswerTopic.INVESTMENTS,
            question="Who pays an investment’s return, and what’s the risk?",
            text=f"Return paid by: {settings.investment_payer}\nRisk: {settings.investment_risk}\n"
            "\nYou can withdraw early, without the interest.",
            keywords="savings plan interest safe early break",
        ),
        Answer(
            topic=AnswerTopic.LOANS,
            question="How do loans work?",
            text="Verify your BVN or NIN, then apply for "
            f"{_format_fiat(loan_terms.MIN_PRINCIPAL_NGN)} to "
            f"{_format_fiat(loan_terms.INITIAL_LIMIT_NGN)} at first, with no collateral. Interest "
            f"runs from {loan_rates[shortest_days]}% for {shortest_days} days to "
            f"{loan_rates[longest_days]}% for {longest_days}. If you’re late, your bank deposits "
            "repay the loan first, and you can’t borrow for "
            f"{loan_terms.INELIGIBILITY_PERIOD.days} days after it’s repaid.",
            keywords="borrow repay overdue late interest owe",
        ),
    ]


def _build_safety_answers() -> list[Answer]:
    return [
        Answer(
            topic=AnswerTopic.WRONG_RECIPIENT,
            question="I paid the wrong account or address",
            text="A completed payment can’t be cancelled, and nobody can call back coins that a "
            "network has confirmed. Ask the recipient to return it, and tap Get help on the "
            "receipt so that we can look into it.",
            keywords="mistake cancel undo reverse refund sent person number",
        ),
        Answer(
            topic=AnswerTopic.FORGOTTEN_PIN,
            question="I forgot my PIN",
            text="Reset it with your passkey or an e-mail code, then a code by SMS. We review "
            f"money leaving your wallet for {REVIEW_HOURS} hours afterwards. "
            f"{MAX_FAILED_ATTEMPT_COUNT} wrong tries lock payments for {LOCKOUT_MINUTES} minutes, "
            "even if you reset it.",
            keywords="password reset locked blocked change",
        ),
        Answer(
            topic=AnswerTopic.LOST_PHONE,
            question="I lost my phone, or someone has my PIN",
            text="Sign in on any phone and freeze your account. That signs out your other devices "
            "and stops payments until we unfreeze it. We’ll never ask for your PIN or a code.",
            keywords="stolen theft hacked fraud scam freeze frozen sim",
        ),
    ]


def _describe_limits(settings: Settings, kyc_tier: int) -> str:
    limits = [_format_fiat(limit) for limit in settings.daily_limits_ngn]
    return " ".join(
        [
            f"Your limit is {limits[kyc_tier]} a day, for withdrawals and payments to other Canji "
            "users together. It resets at midnight in Lagos.",
            *(
                f"{requirement} raises it to {limits[tier]}."
                for tier, requirement in REQUIREMENT_BY_TIER.items()
                if tier > kyc_tier
            ),
            f"The smallest withdrawal is {_format_fiat(MIN_WITHDRAWAL_NGN)}.",
        ]
    )


def _describe_arrival_times(settings: Settings) -> str:
    """Return a paragraph with one line for each offered network, or "" if there is none."""
    lines = [
        f"{definition.name}: about {definition.arrival_minutes} min"
        for network, definition in NETWORKS.items()
        if network not in settings.disabled_networks
    ]
    return "\n".join(["\n", *lines]) if lines else ""


def _format_fiat(amount: Decimal, asset_code: AssetCode = AssetCode.NGN) -> str:
    return format_amount(amount, asset_code).removesuffix(".00")
