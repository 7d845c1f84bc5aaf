import { useGetPriceAlertQuery } from "@canji/api-client";
import { useEffect } from "react";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { usePortfolio } from "@/hooks/usePortfolio";
import type { ScreenProps } from "@/routes";

import { getAlertTrade, getTradeParams } from "./nairaTrade";

/** Loads the alert that a notification names, and gives way to its trade. */
export function PriceAlertScreen({
  navigation,
  route,
}: ScreenProps<"PriceAlert">) {
  const query = useGetPriceAlertQuery(route.params);
  const portfolioQuery = usePortfolio();
  const alert = query.data;
  const portfolio = portfolioQuery.data;

  useEffect(() => {
    if (alert && portfolio) {
      navigation.replace(
        "Trade",
        getTradeParams(getAlertTrade(alert, portfolio)),
      );
    }
  }, [alert, portfolio, navigation]);

  return (
    <Screen kind="close">
      <QueryView<unknown>
        query={alert ? portfolioQuery : query}
        subject="this alert"
      />
    </Screen>
  );
}
