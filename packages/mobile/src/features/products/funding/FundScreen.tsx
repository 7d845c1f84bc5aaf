import { useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useFiatEntry } from "@/features/money/amounts/useFiatEntry";
import { usePauseMessage } from "@/features/money/pauses/usePauseMessage";
import type { ScreenProps } from "@/routes";

import { BankTransferTab } from "./BankTransferTab";
import { OtherFundingMethods } from "./OtherFundingMethods";
import { UssdTab } from "./UssdTab";

const METHOD_SEGMENTS = [
  { value: "bankTransfer", label: "Bank transfer" },
  { value: "ussd", label: "USSD" },
] as const;

export function FundScreen({ route }: ScreenProps<"Fund">) {
  const [method, setMethod] = useState<"bankTransfer" | "ussd">(
    route.params?.opensUssd ? "ussd" : "bankTransfer",
  );
  // The amount is held here so that it survives a switch of tabs.
  const entry = useFiatEntry("NGN", route.params?.amount);
  const pauseMessage = usePauseMessage({ rail: "funding" });

  if (pauseMessage !== undefined) {
    return (
      <Screen title="Fund Naira">
        <EmptyState
          symbol="pending"
          title="Adding Naira is paused"
          message={pauseMessage}
        />
        <OtherFundingMethods />
      </Screen>
    );
  }

  const methodControl = (
    <SegmentedControl
      segments={METHOD_SEGMENTS}
      value={method}
      onChange={setMethod}
    />
  );

  return method === "bankTransfer" ? (
    <BankTransferTab
      methodControl={methodControl}
      assetCode={route.params?.assetCode ?? "NGN"}
    />
  ) : (
    <UssdTab
      methodControl={methodControl}
      selectedBank={route.params?.bank}
      entry={entry}
    />
  );
}
