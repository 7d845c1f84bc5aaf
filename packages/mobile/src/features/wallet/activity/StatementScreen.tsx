import { useCreateStatementMutation, type AssetCode } from "@canji/api-client";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { shallowEqual } from "react-redux";

import { IconBadge } from "@/components/Badge";
import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { FormDateField } from "@/components/FormDateField";
import { Screen } from "@/components/Screen";
import { SelectField } from "@/components/SelectField";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/hooks/useServices";
import type { ScreenProps } from "@/routes";
import { maxFontScales } from "@/theme";

import { FilterPicker } from "./FilterPicker";
import { listPeriods, statementSchema } from "./statementForm";
import { useAssetOptions } from "./useAssetOptions";

const DATE_FIELDS = [
  { name: "fromDate", label: "First day", dependentName: "toDate" },
  { name: "toDate", label: "Last day" },
] as const;

export function StatementScreen({ route }: ScreenProps<"Statement">) {
  const { sharing } = useServices();
  const isOnline = useIsOnline();
  const [createStatement, { error, isLoading, reset: clearError }] =
    useCreateStatementMutation();
  const [assetCode, setAssetCode] = useState(route.params.assetCode);
  const [periods] = useState(() => listPeriods(new Date()));
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(statementSchema),
    defaultValues: periods[0].dates,
  });
  const typedDates = useWatch({ control });

  // The server's error concerns the input that was submitted.
  const handleEdit = useEffectEvent(() => error && clearError());
  useEffect(
    () => void handleEdit(),
    [assetCode, typedDates.fromDate, typedDates.toDate],
  );

  const shareStatement = handleSubmit(async (dates) => {
    const { data } = await createStatement({
      statementRequest: { ...dates, assetCode },
    });
    if (data) {
      await sharing.shareFile({
        name: data.fileName,
        mimeType: "text/csv",
        contents: data.csv,
      });
    }
  });

  return (
    <Screen
      title="Statement"
      footer={
        <>
          <OfflineBanner message="Reconnect to get a statement." />
          <ErrorBanner error={error} />
          <Button
            label="Get statement"
            icon="download"
            disabled={!isOnline}
            isLoading={isLoading}
            onPress={shareStatement}
          />
        </>
      }
    >
      <StatementSummary />
      <AssetFilterField value={assetCode} onChange={setAssetCode} />
      <HStack gap="md" align="flex-start">
        {DATE_FIELDS.map((field) => (
          <VStack key={field.name} flex={1}>
            <FormDateField
              {...field}
              control={control}
              maxFontSizeMultiplier={maxFontScales.inline}
            />
          </VStack>
        ))}
      </HStack>
      <HStack gap="sm">
        {periods.map(({ label, dates }) => (
          <Chip
            key={label}
            label={label}
            fillsRow
            isSelected={shallowEqual(dates, typedDates)}
            onPress={() => reset(dates)}
          />
        ))}
      </HStack>
    </Screen>
  );
}

function StatementSummary() {
  return (
    <Card background="header" hasMotif gap="sm">
      <HStack gap="md" wraps>
        <IconBadge icon="fileText" tone="accent" />
        <Text role="heading" variant="heading" color="white">
          Every kobo, in and out
        </Text>
      </HStack>
      <Text variant="caption" color="onHeaderMuted">
        A CSV spreadsheet of each transaction, with your opening and closing
        balances.
      </Text>
    </Card>
  );
}

type AssetFilterFieldProps = {
  value: AssetCode | undefined;
  onChange: (value: AssetCode | undefined) => void;
};

function AssetFilterField({ value, onChange }: AssetFilterFieldProps) {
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
