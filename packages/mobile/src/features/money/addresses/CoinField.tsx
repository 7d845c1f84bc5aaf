import type { PortfolioResponse } from "@canji/api-client";
import { useState } from "react";

import { AssetIcon } from "@/components/AssetIcon";
import { AssetSheet } from "@/components/AssetSheet";
import { SelectField } from "@/components/SelectField";

import { listCoinBalances } from "./coins";
import type { Destination } from "./useDestination";

const PICKER_TITLE = "Choose a coin";

type CoinFieldProps = {
  portfolio: PortfolioResponse;
  destination: Destination;
};

export function CoinField({ portfolio, destination }: CoinFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { coin, isToken, selectCoin } = destination;
  return (
    <>
      <SelectField
        label={isToken ? "Coin" : "Coin and network"}
        placeholder={PICKER_TITLE}
        value={coin.asset.name}
        leading={<AssetIcon code={coin.assetCode} size={28} />}
        onPress={() => setIsOpen(true)}
      />
      <AssetSheet
        title={PICKER_TITLE}
        balances={listCoinBalances(portfolio)}
        value={coin.assetCode}
        isOpen={isOpen}
        onSelect={selectCoin}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
