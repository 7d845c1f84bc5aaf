import type { BalanceResponse } from "@canji/api-client";
import { useState } from "react";
import { View } from "react-native";

import { AssetSheet } from "@/components/AssetSheet";

import { FlipButton } from "./FlipButton";
import { TradeAmountCard } from "./TradeAmountCard";
import { flipAssets, selectAsset, type TradeSide } from "./tradeForm";
import type { Trade } from "./useTrade";

export function TradeAmounts({
  trade,
  balances,
}: {
  trade: Trade;
  balances: BalanceResponse[];
}) {
  const { form, changeForm } = trade;
  const [picker, setPicker] = useState<{ side: TradeSide; isOpen: boolean }>({
    side: "from",
    isOpen: false,
  });

  return (
    <View>
      <TradeAmountCard
        trade={trade}
        side="from"
        onPickAsset={() => setPicker({ side: "from", isOpen: true })}
      />
      <FlipButton onPress={() => changeForm(flipAssets(form))} />
      <TradeAmountCard
        trade={trade}
        side="to"
        onPickAsset={() => setPicker({ side: "to", isOpen: true })}
      />
      <AssetSheet
        isOpen={picker.isOpen}
        title={picker.side === "from" ? "Pay with" : "Get"}
        balances={balances}
        value={form.assets[picker.side]}
        onSelect={(assetCode) =>
          changeForm(selectAsset(form, picker.side, assetCode))
        }
        onClose={() => setPicker({ ...picker, isOpen: false })}
      />
    </View>
  );
}
