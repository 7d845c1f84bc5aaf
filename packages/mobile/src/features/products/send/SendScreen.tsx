import { PortfolioGate } from "@/components/PortfolioGate";
import { CoinsGate } from "@/features/money/addresses/CoinsGate";
import type { ScreenProps } from "@/routes";
import { isCoin } from "@/utils/currencies";

import { SendCoinForm } from "./SendCoinForm";
import { SendStart } from "./SendStart";

/** A coin opens its address form. Anything else first asks where the money goes. */
export function SendScreen({ route }: ScreenProps<"Send">) {
  const { assetCode, address = "", network, amount } = route.params ?? {};
  return assetCode && isCoin(assetCode) ? (
    <CoinsGate title="Send">
      {(catalogue) => (
        <SendCoinForm
          catalogue={catalogue}
          initialDestination={{ assetCode, address, network }}
          initialAmount={amount}
        />
      )}
    </CoinsGate>
  ) : (
    <PortfolioGate title="Send">
      {(portfolio) => <SendStart portfolio={portfolio} assetCode={assetCode} />}
    </PortfolioGate>
  );
}
