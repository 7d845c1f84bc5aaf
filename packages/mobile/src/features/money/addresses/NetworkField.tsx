import type {
  AssetCode,
  BalanceResponse,
  PortfolioResponse,
} from "@canji/api-client";
import { useState } from "react";

import { AssetIcon } from "@/components/AssetIcon";
import { AssetSheet } from "@/components/AssetSheet";
import { SelectField } from "@/components/SelectField";

import { formatNetwork, listCoinBalances } from "./coins";

const PICKER_TITLE = "Choose a coin";

type NetworkFieldProps = {
  portfolio: PortfolioResponse;
  coin: BalanceResponse;
  onSelect: (assetCode: AssetCode) => void;
};

/** Each coin is on one network, so choosing the coin chooses its network. */
export function NetworkField({ portfolio, coin, onSelect }: NetworkFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Network"
        placeholder={PICKER_TITLE}
        value={formatNetwork(coin)}
        leading={<AssetIcon code={coin.assetCode} size={28} />}
        onPress={() => setIsOpen(true)}
      />
      <AssetSheet
        title={PICKER_TITLE}
        balances={listCoinBalances(portfolio)}
        value={coin.assetCode}
        isOpen={isOpen}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
