import type { AssetCode, BalanceResponse } from "@canji/api-client";
import { useState } from "react";

import { AssetIcon } from "./AssetIcon";
import { AssetSheet } from "./AssetSheet";
import { SelectField } from "./SelectField";

type AssetFieldProps = {
  label: string;
  sheetTitle: string;
  /** Describes `value` in the field. */
  text: string;
  balances: BalanceResponse[];
  value: AssetCode;
  onSelect: (assetCode: AssetCode) => void;
};

/** A `SelectField` with its `AssetSheet`. */
export function AssetField({
  label,
  sheetTitle,
  text,
  ...sheetProps
}: AssetFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        placeholder={sheetTitle}
        value={text}
        leading={<AssetIcon code={sheetProps.value} size={28} />}
        onPress={() => setIsOpen(true)}
      />
      <AssetSheet
        {...sheetProps}
        title={sheetTitle}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
