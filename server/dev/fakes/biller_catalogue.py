"""Nigeria's providers and plans, at sample prices."""

from decimal import Decimal

from canji.integrations.billers.protocol import BillCategory, BillPlan, BillProvider

# Each network has a code, a name and phone prefixes.
NETWORKS = (
    (
        "mtn",
        "MTN",
        "07025 07026 0703 0704 0706 0707 0803 0806 0810 0813 0814 0816 0903 0906 0913 0916",
    ),
    ("airtel", "Airtel", "0701 0708 0802 0808 0812 0901 0902 0904 0907 0911 0912"),
    ("glo", "Glo", "0705 0805 0807 0811 0815 0905 0915"),
    ("9mobile", "9mobile", "0809 0817 0818 0908 0909"),
)

ELECTRICITY_PROVIDERS = {
    "aba": "Aba Power",
    "aedc": "Abuja Electricity",
    "bedc": "Benin Electricity",
    "ekedc": "Eko Electricity",
    "eedc": "Enugu Electricity",
    "ibedc": "Ibadan Electricity",
    "ikedc": "Ikeja Electric",
    "jed": "Jos Electricity",
    "kaedco": "Kaduna Electric",
    "kedco": "Kano Electricity",
    "phed": "Port Harcourt Electricity",
    "yedc": "Yola Electricity",
}

TV_PROVIDERS = {"dstv": "DStv", "gotv": "GOtv", "startimes": "StarTimes"}

PROVIDERS = [
    *(
        BillProvider(category, code, name, tuple(prefixes.split()))
        for category in (BillCategory.AIRTIME, BillCategory.DATA)
        for code, name, prefixes in NETWORKS
    ),
    *(BillProvider(BillCategory.ELECTRICITY, *item) for item in ELECTRICITY_PROVIDERS.items()),
    *(BillProvider(BillCategory.TV, *item) for item in TV_PROVIDERS.items()),
]

# Each plan has a name, a price in Naira and a validity in days.
PLAN_DEFINITIONS = {
    (BillCategory.DATA, "mtn"): [
        ("1 GB", 500, 1),
        ("1.5 GB", 1_000, 7),
        ("2 GB", 1_500, 30),
        ("3.5 GB", 2_500, 30),
        ("10 GB", 4_500, 30),
        ("20 GB", 7_500, 30),
        ("75 GB", 18_000, 30),
    ],
    (BillCategory.DATA, "airtel"): [
        ("1 GB", 500, 1),
        ("3.5 GB", 1_500, 7),
        ("4 GB", 2_500, 30),
        ("10 GB", 4_000, 30),
        ("25 GB", 8_000, 30),
    ],
    (BillCategory.DATA, "glo"): [
        ("1 GB", 350, 1),
        ("3.5 GB", 1_000, 7),
        ("5 GB", 1_500, 30),
        ("10 GB", 3_000, 30),
        ("28 GB", 8_000, 30),
    ],
    (BillCategory.DATA, "9mobile"): [
        ("650 MB", 500, 3),
        ("2 GB", 1_000, 30),
        ("4.5 GB", 2_000, 30),
        ("11.4 GB", 5_000, 30),
    ],
    (BillCategory.TV, "dstv"): [
        ("Padi", 4_400, 30),
        ("Yanga", 6_000, 30),
        ("Confam", 11_000, 30),
        ("Compact", 19_000, 30),
        ("Compact Plus", 30_000, 30),
        ("Premium", 44_500, 30),
    ],
    (BillCategory.TV, "gotv"): [
        ("Smallie", 1_900, 30),
        ("Jinja", 3_900, 30),
        ("Jolli", 5_800, 30),
        ("Max", 8_500, 30),
        ("Supa", 11_400, 30),
        ("Supa Plus", 16_800, 30),
    ],
    (BillCategory.TV, "startimes"): [
        ("Nova", 2_100, 30),
        ("Basic", 4_000, 30),
        ("Classic", 6_000, 30),
        ("Super", 9_500, 30),
    ],
}

# Every smartcard of a provider has the same subscription.
RENEWAL_PLANS = {
    "dstv": BillPlan("dstv-renewal", "Confam with ExtraView", Decimal(17_000), 30),
    "gotv": BillPlan("gotv-renewal", "Jinja", Decimal(3_650), 30),
}


def list_sample_plans(category: BillCategory, provider_code: str) -> list[BillPlan]:
    return [
        BillPlan(f"{provider_code}-{name.lower().replace(' ', '-')}", name, Decimal(price), days)
        for name, price, days in PLAN_DEFINITIONS.get((category, provider_code), [])
    ]
