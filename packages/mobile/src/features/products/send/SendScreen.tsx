import { PortfolioGate } from "@/components/PortfolioGate";
import type { ScreenProps } from "@/routes";
import { isCoin } from "@/utils/currencies";

import { SendCoinForm } from "./SendCoinForm";
import { SendMenu } from "./SendMenu";

/** A coin opens its address form. Anything else first asks where the money goes. */
export function SendScreen({ route }: ScreenProps<"Send">) {
  const { assetCode, address = "", amount } = route.params ?? {};
  return (
    <PortfolioGate title="Send">
      {(portfolio) =>
        assetCode && isCoin(assetCode) ? (
          <SendCoinForm
            portfolio={portfolio}
            initialAsset={assetCode}
            initialAddress={address}
            initialAmount={amount}
          />
        ) : (
          <SendMenu portfolio={portfolio} assetCode={assetCode} />
        )
      }
    </PortfolioGate>
  );
}
