"""The banks and account holders that the fake bank rail knows.

Bank names, codes and USSD prefixes are from github.com/ichtrojan/nigerian-banks (MIT, copyright
2020 Michael Okoh) and github.com/supermx1/nigerian-banks-api (ISC).
"""

from canji.integrations.banks.protocol import Bank

GTBANK_CODE = "058"
OPAY_CODE = "999992"

# Each item has a code, a name, a short name and a USSD prefix.
BANK_DEFINITIONS = (
    ("044", "Access Bank", "Access Bank", "*901"),
    ("063", "Access Bank (Diamond)", "Access Diamond", None),
    ("050", "Ecobank Nigeria", "Ecobank", "*326"),
    ("070", "Fidelity Bank", "Fidelity Bank", "*770"),
    ("011", "First Bank of Nigeria", "First Bank", "*894"),
    ("214", "First City Monument Bank", "FCMB", "*329"),
    ("00103", "Globus Bank", "Globus Bank", "*989"),
    ("058", "Guaranty Trust Bank", "GTBank", "*737"),
    ("301", "Jaiz Bank", "Jaiz Bank", None),
    ("082", "Keystone Bank", "Keystone Bank", "*7111"),
    ("303", "Lotus Bank", "Lotus Bank", "*5045"),
    ("107", "Optimus Bank Limited", "Optimus Bank", "*930"),
    ("104", "Parallex Bank", "Parallex Bank", None),
    ("076", "Polaris Bank", "Polaris Bank", "*833"),
    ("105", "PremiumTrust Bank", "PremiumTrust Bank", "*858"),
    ("101", "Providus Bank", "Providus Bank", None),
    ("221", "Stanbic IBTC Bank", "Stanbic IBTC", "*909"),
    ("068", "Standard Chartered Bank", "Standard Chartered", None),
    ("232", "Sterling Bank", "Sterling Bank", "*822"),
    ("100", "Suntrust Bank", "Suntrust Bank", "*5230"),
    ("302", "TAJ Bank", "TAJ Bank", "*898"),
    ("032", "Union Bank of Nigeria", "Union Bank", "*826"),
    ("033", "United Bank For Africa", "UBA", "*919"),
    ("215", "Unity Bank", "Unity Bank", "*7799"),
    ("035", "Wema Bank", "Wema Bank", "*945"),
    ("057", "Zenith Bank", "Zenith Bank", "*966"),
    ("50211", "Kuda Bank", "Kuda", None),
    ("50515", "Moniepoint MFB", "Moniepoint", None),
    ("51318", "Fairmoney Microfinance Bank", "FairMoney", None),
    ("565", "Carbon", "Carbon", None),
    ("566", "VFD Microfinance Bank Limited", "VFD", "*5037"),
    ("51310", "Sparkle Microfinance Bank", "Sparkle", None),
    ("999992", "OPay Digital Services Limited (OPay)", "OPay", "*955"),
    ("999991", "PalmPay", "PalmPay", "*861"),
    ("100002", "Paga", "Paga", None),
    ("120001", "9mobile 9Payment Service Bank", "9PSB", "*990"),
    ("120003", "MTN Momo PSB", "MoMo", "*671"),
    ("120004", "Airtel Smartcash PSB", "Smartcash", None),
)
BANKS = {
    code: Bank(code=code, name=name, short_name=short_name, supports_ussd=ussd_prefix is not None)
    for code, name, short_name, ussd_prefix in BANK_DEFINITIONS
}
USSD_PREFIXES = {code: ussd_prefix for code, _, _, ussd_prefix in BANK_DEFINITIONS if ussd_prefix}

FIXED_HOLDER_NAMES = {
    "0000000000": None,
    "0123456789": "Adaeze Okafor",
    "0198764321": "Ngozi Okafor",
    "8025557710": "Musa Bello",
    "8035550142": "Adaeze Okafor",
    "9999999999": "Oluwadamilola Chukwuemeka Abdulrahman Ogunbanjo-Nwachukwu Jr",
}
OTHER_HOLDER_NAMES = ("Chinedu Eze", "Fatima Bello", "Tunde Bakare", "Ngozi Obi", "Ibrahim Musa")


def find_holder_name(account_number: str) -> str | None:
    other_name = OTHER_HOLDER_NAMES[int(account_number) % len(OTHER_HOLDER_NAMES)]
    return FIXED_HOLDER_NAMES.get(account_number, other_name)
