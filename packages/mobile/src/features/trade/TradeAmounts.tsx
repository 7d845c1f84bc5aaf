import type { BalanceResponse } from "@canji/api-client";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AssetSheet } from "@/components/AssetSheet";
import { IconButton } from "@/components/IconButton";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { radii, useColors } from "@/theme";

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
  const colors = useColors();
  const isCompact = useIsCompactHeight();
  const { form, setForm } = trade;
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
      <View
        style={[
          styles.flipButton,
          isCompact && styles.compactFlipButton,
          { backgroundColor: colors.background },
        ]}
      >
        <IconButton
          icon="swap"
          label="Reverse direction"
          color="ink"
          background="accent"
          onPress={() => setForm(flipAssets(form))}
        />
      </View>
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
          setForm(selectAsset(form, picker.side, assetCode))
        }
        onClose={() => setPicker({ ...picker, isOpen: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  flipButton: {
    zIndex: 1,
    alignSelf: "center",
    marginVertical: -21,
    padding: 2,
    borderRadius: radii.pill,
    transform: [{ rotate: "90deg" }],
  },
  // On compact cards it fits only between the equivalent amount and the asset chip.
  compactFlipButton: { alignSelf: "flex-end", marginRight: 120 },
});
