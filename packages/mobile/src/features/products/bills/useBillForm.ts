import {
  useListBillPlansQuery,
  type BillPlanResponse,
  type BillProviderPage,
  type GetBillCustomerApiArg,
  type PortfolioResponse,
  type ScheduledBill,
} from "@canji/api-client";
import { zodResolver } from "@hookform/resolvers/zod";
import { skipToken } from "@reduxjs/toolkit/query";
import { useForm, useWatch } from "react-hook-form";

import { useAmountEntry } from "@/features/money/amounts/useAmountEntry";
import { validateAmount } from "@/features/money/amounts/validateAmount";
import { isPhoneCategory } from "@/features/money/transactions/billLabels";
import type { RootParamList } from "@/routes";
import { isPositive } from "@/utils/decimal";

import {
  createBillSchema,
  findNetworkByPrefix,
  getDefaultValues,
  parseCustomerRef,
} from "./billForm";
import { useCustomerLookup } from "./useCustomerLookup";

// An error waits for a pause in typing, so that "5" on the way to "500" is not reported.
export const ERROR_DELAY_MS = 1_200;

/** A bill whose every field is valid and whose customer the provider knows. */
export type Bill = {
  account: GetBillCustomerApiArg;
  providerName: string;
  customerName: string | null;
  plan: BillPlanResponse | undefined;
  amount: string;
};

export type BillForm = ReturnType<typeof useBillForm>;

export function useBillForm(
  { category, previousBill, initialValues, timing }: RootParamList["PayBill"],
  { items: providers, amountBoundsNgn: bounds }: BillProviderPage,
  portfolio: PortfolioResponse,
) {
  const isPhone = isPhoneCategory(category);
  const defaultValues = {
    ...getDefaultValues(previousBill),
    ...(initialValues && { customerRef: initialValues.customerRef }),
  };
  const { control, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(createBillSchema(category)),
    mode: "onChange",
    delayError: ERROR_DELAY_MS,
  });
  const values = { ...defaultValues, ...useWatch({ control }) };
  const isCustomerEdited = values.customerRef !== defaultValues.customerRef;

  const suggestedCode =
    isPhone && (isCustomerEdited || !previousBill)
      ? findNetworkByPrefix(providers, values.customerRef)?.code
      : previousBill?.providerCode;
  const provider = providers.find(
    ({ code }) => code === (values.providerCode || suggestedCode),
  );
  const customerRef = parseCustomerRef(category, values.customerRef);
  const account =
    provider && customerRef
      ? {
          category,
          providerCode: provider.code,
          customerRef,
          meterType: values.meterType,
        }
      : null;
  const lookup = useCustomerLookup(isPhone ? null : account);

  const plansQuery = useListBillPlansQuery(
    provider && !bounds ? { category, providerCode: provider.code } : skipToken,
  );
  const plans = plansQuery.currentData?.items ?? [];
  const plan = (
    lookup.renewalPlan ? [lookup.renewalPlan, ...plans] : plans
  ).find(({ code }) => code === values.planCode);
  const entry = useAmountEntry(portfolio, "NGN", {
    initialAmount: initialValues?.amount ?? previousBill?.amountNgn,
  });
  const amount = bounds ? entry.amount : (plan?.priceNgn ?? "0");
  const amountError = validateAmount(
    { ...entry, amount },
    { ...bounds, source: timing ? undefined : entry.balance },
  );

  const { customerName } = lookup;
  const bill: Bill | null =
    provider &&
    account &&
    isPositive(amount) &&
    !amountError &&
    (isPhone || customerName)
      ? { account, providerName: provider.name, customerName, plan, amount }
      : null;

  function refetchPrices() {
    void plansQuery.refetch();
    if (lookup.renewalPlan) {
      void lookup.retryLookup();
    }
  }

  return {
    control,
    setValue,
    values,
    isCustomerEdited,
    providers,
    provider,
    lookup,
    plansQuery,
    refetchPrices,
    plan,
    entry,
    amountError,
    bill,
  };
}

export function buildScheduledBill({
  account,
  providerName,
  customerName,
  plan,
  amount,
}: Bill): ScheduledBill {
  return {
    ...account,
    kind: "bill",
    providerName,
    customerName,
    meterType: account.meterType ?? null,
    planCode: plan?.code ?? null,
    planName: plan?.name ?? null,
    amountNgn: amount,
  };
}
