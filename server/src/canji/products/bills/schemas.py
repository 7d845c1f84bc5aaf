from typing import Annotated, Self

from pydantic import StringConstraints, ValidationInfo, field_validator, model_validator

from canji.core.pagination import Page
from canji.core.schemas import ApiModel, DecimalString, Label, Pin, PositiveAmount
from canji.integrations.billers.protocol import BillAccount, BillCategory, MeterType
from canji.products.bills.rules import AMOUNT_BOUNDS_NGN, normalize_customer_ref


class BillAccountRequest(ApiModel):
    category: BillCategory
    provider_code: Label
    customer_ref: Annotated[str, StringConstraints(max_length=40)]
    # meter_type is ignored unless category is electricity.
    meter_type: MeterType = MeterType.PREPAID

    @field_validator("customer_ref")
    @classmethod
    def validate_customer_ref(cls, text: str, info: ValidationInfo) -> str:
        category = info.data.get("category")
        # category is missing if it failed its own validation.
        return text if category is None else normalize_customer_ref(category, text)

    def build_account(self) -> BillAccount:
        return BillAccount(
            category=self.category,
            provider_code=self.provider_code,
            customer_ref=self.customer_ref,
            meter_type=self.meter_type if self.category is BillCategory.ELECTRICITY else None,
        )


class BillTerms(BillAccountRequest):
    amount_ngn: PositiveAmount | None = None
    plan_code: Label | None = None
    # expected_price_ngn is the price of plan_code that the user reviewed. Any other current price
    # is refused.
    expected_price_ngn: PositiveAmount | None = None

    @model_validator(mode="after")
    def validate_amount_or_plan(self) -> Self:
        if self.category in AMOUNT_BOUNDS_NGN:
            if self.amount_ngn is None or self.plan_code is not None:
                raise ValueError(f"category={self.category} takes amountNgn and no planCode")
        elif self.plan_code is None or self.amount_ngn is not None:
            raise ValueError(f"category={self.category} takes planCode and no amountNgn")
        return self


class BillPaymentRequest(BillTerms):
    pin: Pin


class BillAmountBounds(ApiModel):
    minimum: DecimalString
    maximum: DecimalString | None


class BillProviderResponse(ApiModel):
    code: str
    name: str
    phone_prefixes: list[str]


class BillProviderPage(Page[BillProviderResponse]):
    # amount_bounds_ngn is None if the category is paid by plan.
    amount_bounds_ngn: BillAmountBounds | None


class BillPlanResponse(ApiModel):
    code: str
    name: str
    price_ngn: DecimalString
    validity_days: int


class BillCustomerResponse(ApiModel):
    customer_ref: str
    customer_name: str | None
    # renewal_plan is a plan that only this smartcard can buy: its current subscription, with any
    # add-ons.
    renewal_plan: BillPlanResponse | None


class RecentBillResponse(ApiModel):
    category: BillCategory
    provider_code: str
    provider_name: str
    customer_ref: str
    meter_type: MeterType | None
    plan_code: str | None
    plan_name: str | None
    amount_ngn: DecimalString
    nickname: str | None
