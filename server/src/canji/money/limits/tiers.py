"""Limits indexed by kyc_tier. The daily limit is a setting."""

from datetime import timedelta
from decimal import Decimal

MAX_LOAN_LIMITS_NGN = (Decimal("0.00"), Decimal("200000.00"), Decimal("500000.00"))
HOLD_THRESHOLDS_USD = (Decimal("200.00"), Decimal("1000.00"), Decimal("1000.00"))
# PayPal payments are held once their total over this many days exceeds the threshold.
HOLD_WINDOW_DAYS = 30
# External sends are held once their total over this window is large.
SEND_TOTAL_WINDOWS = (timedelta(days=30), timedelta(hours=24), timedelta(hours=24))
