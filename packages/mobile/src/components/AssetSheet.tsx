import type { AssetCode, BalanceResponse } from "@canji/api-client";

import { AmountText } from "./AmountText";
import { AssetIcon } from "./AssetIcon";
import { OptionSheet } from "./OptionSheet";
import type { SheetProps } from "./Sheet";

type AssetSheetProps = SheetProps & {
  balances: BalanceResponse[];
  value: AssetCode | undefined;
  onSelect: (assetCode: AssetCode) => void;
};

/** Picks one of the enabled assets, each with its available balance. */
export function AssetSheet({ balances, ...sheetProps }: AssetSheetProps) {
  const options = balances
    .filter((balance) => balance.enabled)
    .map(({ assetCode, asset, available }) => ({
      value: assetCode,
      title: asset.name,
      subtitle: assetCode,
      leading: <AssetIcon code={assetCode} />,
      trailing: (
        <AmountText amount={available} code={assetCode} variant="label" />
      ),
    }));
  return <OptionSheet {...sheetProps} options={options} />;
}
