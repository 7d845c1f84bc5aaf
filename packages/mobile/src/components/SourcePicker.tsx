import type { AssetCode, BalanceResponse } from "@canji/api-client";
import { useState } from "react";

import { AmountText } from "./AmountText";
import { AssetIcon } from "./AssetIcon";
import { AssetSheet } from "./AssetSheet";
import { Chip } from "./Chip";

type SourcePickerProps = {
  sheetTitle: string;
  source: BalanceResponse;
  balances: BalanceResponse[];
  /** True if the money arrives in `source`, whose balance is then not shown. */
  isDestination?: boolean;
  onSelect: (assetCode: AssetCode) => void;
};

/** A chip with the balance that a payment draws on, and the sheet that changes it. */
export function SourcePicker({
  sheetTitle,
  source: { assetCode, asset, available },
  isDestination = false,
  ...sheetProps
}: SourcePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        leading={<AssetIcon code={assetCode} size={24} />}
        label={
          isDestination ? (
            `In ${asset.name}`
          ) : (
            <>
              {`From ${asset.name} · `}
              <AmountText
                amount={available}
                code={assetCode}
                variant="labelStrong"
              />
            </>
          )
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <AssetSheet
        {...sheetProps}
        title={sheetTitle}
        value={assetCode}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
