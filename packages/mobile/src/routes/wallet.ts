import type {
  AssetCode,
  ChartPeriod,
  TradeType,
  TransactionStatus,
} from "@canji/api-client";
import type { NavigatorScreenParams } from "@react-navigation/native";

import type { DateRange } from "@/utils/calendar";

import type { Timing } from "./automation";

export type ActivityFilters = {
  /** The title of one of `TYPE_FILTERS`. */
  typeTitle?: string;
  assetCode?: AssetCode;
  status?: TransactionStatus;
  dateRange?: DateRange;
};

export type TabParamList = {
  Home: undefined;
  Bills: undefined;
  Invest: undefined;
  Activity: ActivityFilters | undefined;
};

export type WalletParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Asset: { assetCode: AssetCode };
  Performance: { period: ChartPeriod };
  Rates: undefined;
  Trade: {
    type: TradeType;
    assetCode?: AssetCode;
    toAssetCode?: AssetCode;
    amount?: string;
    timing?: Timing;
  };
  CheckingPayment: undefined;
  Result: { transactionId: string };
};
