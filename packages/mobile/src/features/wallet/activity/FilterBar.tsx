import type { TransactionStatus } from "@canji/api-client";

import { IconBadge } from "@/components/Badge";
import { Chip } from "@/components/Chip";
import type { Option } from "@/components/OptionSheet";
import { HStack } from "@/components/Stack";
import type { ActivityFilters } from "@/routes/wallet";

import { TYPE_FILTERS } from "./activityFilters";
import { FilterPicker, type FilterPickerProps } from "./FilterPicker";
import { useAssetOptions } from "./useAssetOptions";

const TYPE_OPTIONS = TYPE_FILTERS.map(({ title, icon }) => ({
  value: title,
  title,
  leading: <IconBadge icon={icon} />,
}));

const STATUS_OPTIONS: Option<TransactionStatus>[] = [
  {
    value: "pending",
    title: "Pending",
    subtitle: "On its way or being reviewed",
    leading: <IconBadge icon="clock" tone="warning" />,
  },
  {
    value: "completed",
    title: "Completed",
    subtitle: "The money arrived",
    leading: <IconBadge icon="check" tone="success" />,
  },
  {
    value: "reversed",
    title: "Reversed",
    subtitle: "The money was returned",
    leading: <IconBadge icon="arrowBack" />,
  },
  {
    value: "failed",
    title: "Failed",
    subtitle: "No money moved",
    leading: <IconBadge icon="close" tone="danger" />,
  },
];

type FilterBarProps = {
  filters: ActivityFilters;
  onChange: (filters: ActivityFilters) => void;
};

export function FilterBar({ filters, onChange }: FilterBarProps) {
  const assetOptions = useAssetOptions();
  return (
    <HStack gap="sm" wraps>
      <FilterChip
        label="Type"
        allTitle="All types"
        options={TYPE_OPTIONS}
        value={filters.typeTitle}
        onChange={(typeTitle) => onChange({ ...filters, typeTitle })}
      />
      <FilterChip
        label="Asset"
        allTitle="All assets"
        options={assetOptions}
        value={filters.assetCode}
        onChange={(assetCode) => onChange({ ...filters, assetCode })}
      />
      <FilterChip
        label="Status"
        allTitle="Any status"
        options={STATUS_OPTIONS}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
    </HStack>
  );
}

function FilterChip<Value extends string>(props: FilterPickerProps<Value>) {
  const isSelected = props.value !== undefined;
  return (
    <FilterPicker {...props}>
      {({ title }, openSheet) => (
        <Chip
          label={isSelected ? title : props.label}
          accessibilityLabel={`${props.label}: ${title}`}
          isSelected={isSelected}
          hasChevron
          onPress={openSheet}
        />
      )}
    </FilterPicker>
  );
}
