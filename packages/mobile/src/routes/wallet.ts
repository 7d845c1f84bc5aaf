import type {
  AssetCode,
  TradeType,
  TransactionStatus,
} from "@canji/api-client";
import type { NavigatorScreenParams } from "@react-navigation/native";

export type ActivityFilters = {
  /** The title of one of `TYPE_FILTERS`. */
  typeTitle?: string;
  assetCode?: AssetCode;
  status?: TransactionStatus;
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
  Trade: { type: TradeType; assetCode?: AssetCode; amount?: string };
  CheckingPayment: undefined;
  Result: { transactionId: string };
};
