import {
  useGetBillCustomerQuery,
  useListBillPlansQuery,
  type ScheduledBill,
} from "@canji/api-client";
import { skipToken } from "@reduxjs/toolkit/query";

const OPTIONS = { refetchOnMountOrArgChange: true };

/** Finds the plan of `bill` at today's price: in the catalogue, or else as the smartcard's renewal. */
export function useCurrentPlan(bill: ScheduledBill | undefined) {
  const provider = bill && {
    category: bill.category,
    providerCode: bill.providerCode,
  };
  const plansQuery = useListBillPlansQuery(provider ?? skipToken, OPTIONS);
  const listedPlan = plansQuery.data?.items.find(
    ({ code }) => code === bill?.planCode,
  );
  const isUnlisted = plansQuery.data !== undefined && !listedPlan;
  const customerQuery = useGetBillCustomerQuery(
    provider && isUnlisted
      ? { ...provider, customerRef: bill.customerRef }
      : skipToken,
    OPTIONS,
  );
  const renewalPlan = customerQuery.data?.renewalPlan;
  const { data, error, refetch } = isUnlisted ? customerQuery : plansQuery;

  return {
    plan:
      listedPlan ??
      (renewalPlan?.code === bill?.planCode ? renewalPlan : undefined),
    isLoaded: data !== undefined,
    error,
    refetch,
  };
}
