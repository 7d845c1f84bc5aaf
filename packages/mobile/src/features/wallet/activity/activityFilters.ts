import type {
  ListTransactionsApiArg,
  TransactionType,
} from "@canji/api-client";

import type { IconName } from "@/components/Icon";
import type { ActivityFilters } from "@/routes/wallet";

export const TYPE_FILTERS: {
  title: string;
  icon: IconName;
  types: TransactionType[];
}[] = [
  { title: "Funding", icon: "plusCircle", types: ["fund"] },
  { title: "Withdrawals", icon: "arrowCircleUp", types: ["withdraw"] },
  { title: "Bought", icon: "plus", types: ["buy"] },
  { title: "Sold", icon: "minus", types: ["sell"] },
  { title: "Swapped", icon: "swap", types: ["swap"] },
  { title: "Sent", icon: "send", types: ["send"] },
  { title: "Received", icon: "receive", types: ["receive"] },
  { title: "From abroad", icon: "globe", types: ["remittance"] },
  { title: "Bills", icon: "flash", types: ["bill"] },
  {
    title: "Investments",
    icon: "trendingUp",
    types: ["invest", "invest_payout"],
  },
  {
    title: "Loans",
    icon: "creditCard",
    types: ["loan_disburse", "loan_repay"],
  },
];

export function buildActivityQuery(
  { typeTitle, assetCode, status, dateRange }: ActivityFilters,
  search: string,
): ListTransactionsApiArg {
  return {
    type: TYPE_FILTERS.find(({ title }) => title === typeTitle)?.types,
    assetCode,
    status,
    ...dateRange,
    search: search || undefined,
  };
}
