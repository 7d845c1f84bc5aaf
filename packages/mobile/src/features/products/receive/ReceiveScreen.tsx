import { useState } from "react";

import { SegmentedControl } from "@/components/SegmentedControl";
import { CoinsGate } from "@/features/money/addresses/CoinsGate";
import type { ScreenProps } from "@/routes";
import type { ReceiveMethod } from "@/routes/coins";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { preferencesChanged } from "@/store/preferencesSlice";

import { DepositAddressSkeleton } from "./DepositAddressCard";
import { ReceiveCoins } from "./ReceiveCoins";
import { ReceiveNaira } from "./ReceiveNaira";
import { ReceivePayPal } from "./ReceivePayPal";

const METHOD_SEGMENTS = [
  { value: "naira", label: "Naira" },
  { value: "coins", label: "Coins" },
  { value: "paypal", label: "PayPal" },
] as const;

export function ReceiveScreen({ route: { params } }: ScreenProps<"Receive">) {
  const dispatch = useAppDispatch();
  const lastMethod = useAppSelector((state) => state.preferences.receiveMethod);
  const [method, setMethod] = useState(
    params?.assetCode ? "coins" : (params?.method ?? lastMethod ?? "naira"),
  );

  function selectMethod(receiveMethod: ReceiveMethod) {
    setMethod(receiveMethod);
    dispatch(preferencesChanged({ receiveMethod }));
  }

  const methodControl = (
    <SegmentedControl
      segments={METHOD_SEGMENTS}
      value={method}
      onChange={selectMethod}
    />
  );

  switch (method) {
    case "naira":
      return <ReceiveNaira methodControl={methodControl} />;
    case "paypal":
      return <ReceivePayPal methodControl={methodControl} />;
    case "coins":
      return (
        <CoinsGate
          title="Receive"
          header={methodControl}
          skeleton={<DepositAddressSkeleton />}
        >
          {(catalogue) => (
            <ReceiveCoins
              catalogue={catalogue}
              initialAsset={params?.assetCode ?? "BTC"}
              methodControl={methodControl}
            />
          )}
        </CoinsGate>
      );
  }
}
