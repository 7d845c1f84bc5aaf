import type { AssetCode } from "@canji/api-client";

import { QuickAction } from "@/components/QuickAction";
import { Row } from "@/components/Stack";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { isCoin } from "@/utils/currencies";

export function AssetActions({
  assetCode,
  disabled,
}: {
  assetCode: AssetCode;
  disabled: boolean;
}) {
  const navigation = useAppNavigation();
  const sendAction = (
    <QuickAction
      icon="send"
      label="Send"
      disabled={disabled}
      onPress={() => navigation.navigate("Send", { assetCode })}
    />
  );

  if (isCoin(assetCode)) {
    return (
      <Row>
        <QuickAction
          icon="plus"
          label="Buy"
          disabled={disabled}
          onPress={() =>
            navigation.navigate("Trade", { type: "buy", assetCode })
          }
        />
        <QuickAction
          icon="minus"
          label="Sell"
          disabled={disabled}
          onPress={() =>
            navigation.navigate("Trade", { type: "sell", assetCode })
          }
        />
        {sendAction}
        <QuickAction
          icon="receive"
          label="Receive"
          disabled={disabled}
          onPress={() => navigation.navigate("Receive", { assetCode })}
        />
      </Row>
    );
  }
  return (
    <Row>
      {assetCode === "NGN" ? (
        <QuickAction
          icon="plus"
          label="Fund"
          disabled={disabled}
          onPress={() => navigation.navigate("Fund")}
        />
      ) : (
        <QuickAction
          icon="globe"
          label="Receive"
          disabled={disabled}
          onPress={() => navigation.navigate("Remittance")}
        />
      )}
      <QuickAction
        icon="arrowUp"
        label="Withdraw"
        disabled={disabled}
        onPress={() =>
          navigation.navigate("Withdraw", { sourceAsset: assetCode })
        }
      />
      <QuickAction
        icon="swap"
        label="Swap"
        disabled={disabled}
        onPress={() =>
          navigation.navigate("Trade", { type: "swap", assetCode })
        }
      />
      {sendAction}
    </Row>
  );
}
