import type { AssetCode } from "@canji/api-client";

import { SelectField } from "@/components/SelectField";
import { FilterPicker } from "@/features/wallet/activity/FilterPicker";
import { useAssetOptions } from "@/features/wallet/activity/useAssetOptions";

type AssetFilterFieldProps = {
  value: AssetCode | undefined;
  onChange: (value: AssetCode | undefined) => void;
};

export function AssetFilterField({ value, onChange }: AssetFilterFieldProps) {
  const options = useAssetOptions();
  return (
    <FilterPicker
      label="Asset"
      allTitle="All assets"
      options={options}
      value={value}
      onChange={onChange}
    >
      {({ title, leading }, openSheet) => (
        <SelectField
          label="Asset"
          placeholder={title}
          value={title}
          leading={leading}
          onPress={openSheet}
        />
      )}
    </FilterPicker>
  );
}
