import { CoinsGate } from "@/features/money/addresses/CoinsGate";
import type { ScreenProps } from "@/routes";

import { DepositAddressSkeleton } from "./DepositAddressCard";
import { ReceiveCoins } from "./ReceiveCoins";

export function ReceiveScreen({ route }: ScreenProps<"Receive">) {
  return (
    <CoinsGate title="Receive" skeleton={<DepositAddressSkeleton />}>
      {(catalogue) => (
        <ReceiveCoins
          catalogue={catalogue}
          initialAsset={route.params?.assetCode ?? "BTC"}
        />
      )}
    </CoinsGate>
  );
}
