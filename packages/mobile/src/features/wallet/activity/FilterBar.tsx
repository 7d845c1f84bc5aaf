import type { TransactionStatus } from "@canji/api-client";
import { ScrollView, StyleSheet } from "react-native";

import { IconBadge } from "@/components/Badge";
import { Chip } from "@/components/Chip";
import type { Option } from "@/components/OptionSheet";
import type { ActivityFilters } from "@/routes/wallet";
import { spacing } from "@/theme";

import { TYPE_FILTERS } from "./activityFilters";
import { DateFilterChip } from "./DateFilterChip";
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
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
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
      <DateFilterChip
        value={filters.dateRange}
        onChange={(dateRange) => onChange({ ...filters, dateRange })}
      />
    </ScrollView>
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

// The bar scrolls to the edges of the screen, and its padding holds the chips' touch targets.
const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.edge, marginVertical: -spacing.xs },
  chips: {
    gap: 6,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.xs,
  },
});
