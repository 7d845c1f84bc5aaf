import {
  useListBillPlansQuery,
  type BillPlanResponse,
  type BillProviderPage,
  type GetBillCustomerApiArg,
} from "@canji/api-client";
import { zodResolver } from "@hookform/resolvers/zod";
import { skipToken } from "@reduxjs/toolkit/query";
import { useForm, useWatch } from "react-hook-form";

import { isPhoneCategory } from "@/features/money/transactions/billLabels";
import type { RootParamList } from "@/routes";

import {
  createBillSchema,
  findNetworkByPrefix,
  getDefaultValues,
  parseBillAmount,
  parseCustomerRef,
} from "./billForm";
import { useCustomerLookup } from "./useCustomerLookup";

// Long enough that "5" on the way to "500" is not reported as too little.
const ERROR_DELAY_MS = 1_200;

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
  { category, previousBill, initialValues }: RootParamList["PayBill"],
  { items: providers, amountBoundsNgn: bounds }: BillProviderPage,
) {
  const isPhone = isPhoneCategory(category);
  const defaultValues = { ...getDefaultValues(previousBill), ...initialValues };
  const { control, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(createBillSchema(category, bounds)),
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
  const plan = plansQuery.currentData?.items.find(
    ({ code }) => code === values.planCode,
  );
  const typedAmount = bounds && parseBillAmount(values.amount, bounds);
  const amount =
    typedAmount && "amount" in typedAmount
      ? typedAmount.amount
      : plan?.priceNgn;

  const { customerName } = lookup;
  const bill: Bill | null =
    provider && account && amount && (isPhone || customerName)
      ? { account, providerName: provider.name, customerName, plan, amount }
      : null;

  return {
    control,
    setValue,
    values,
    isCustomerEdited,
    providers,
    provider,
    lookup,
    plansQuery,
    plan,
    amount,
    bill,
  };
}
