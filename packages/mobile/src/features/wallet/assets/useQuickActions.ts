import type { AssetCode } from "@canji/api-client";

import type { IconName } from "@/components/Icon";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { isCoin } from "@/utils/currencies";

type Action = { label: string; icon: IconName; onPress: () => void };

/** The actions for `assetCode`, or for the whole wallet. The first one adds to the balance. */
export function useQuickActions(assetCode?: AssetCode): [Action, ...Action[]] {
  const navigation = useAppNavigation();
  const buy = createAction("Buy", "plus", () =>
    navigation.navigate("Trade", { type: "buy", assetCode }),
  );
  const sell = createAction("Sell", "minus", () =>
    navigation.navigate("Trade", { type: "sell", assetCode }),
  );
  const swap = createAction("Swap", "swap", () =>
    navigation.navigate("Trade", { type: "swap", assetCode }),
  );
  const send = createAction("Send", "send", () =>
    navigation.navigate("Send", { assetCode }),
  );
  const receiveCoins = createAction("Receive", "receive", () =>
    navigation.navigate("Receive", { assetCode }),
  );
  const receiveDollars = createAction("Receive", "globe", () =>
    navigation.navigate("Remittance"),
  );
  const fund = createAction("Fund", "plus", () => navigation.navigate("Fund"));
  const withdraw = createAction("Withdraw", "arrowUp", () =>
    navigation.navigate("Withdraw", { sourceAsset: assetCode }),
  );

  if (assetCode === undefined) {
    return [buy, sell, swap, send, receiveCoins];
  }
  if (isCoin(assetCode)) {
    return [buy, sell, send, receiveCoins];
  }
  return [assetCode === "NGN" ? fund : receiveDollars, withdraw, swap, send];
}

function createAction(
  label: string,
  icon: IconName,
  onPress: () => void,
): Action {
  return { label, icon, onPress };
}
