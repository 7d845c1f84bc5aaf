import {
  hasErrorCode,
  type ApiError,
  type AssetCode,
  type DocumentRequest,
} from "@canji/api-client";
import { useState } from "react";

import { Banner, ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DateRangeFields } from "@/components/DateRangeFields";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useProfile } from "@/hooks/useProfile";
import { useShareDocument } from "@/hooks/useShareDocument";
import type { ScreenProps } from "@/routes";
import {
  getLagosDate,
  getLagosYear,
  listRangePresets,
  type DateRange,
} from "@/utils/calendar";
import { describeError } from "@/utils/describeError";

import { AssetFilterField } from "./AssetFilterField";
import { FormatPicker, type FileFormat } from "./FormatPicker";
import { ReportCard, type ReportKind } from "./ReportCard";
import { YearField } from "./YearField";

const KIND_SEGMENTS = [
  { value: "statement", label: "Transactions" },
  { value: "gains", label: "Yearly gains" },
] as const;

type Selection = {
  kind: ReportKind;
  format: FileFormat;
  range: DateRange;
  assetCode: AssetCode | undefined;
  year: number;
};

export function StatementScreen({ route }: ScreenProps<"Statement">) {
  const isOnline = useIsOnline();
  const { submitAction, isSubmitting, error, clearError } = useShareDocument();
  const [selection, setSelection] = useState<Selection>(() => ({
    kind: "statement",
    format: "pdf",
    range: listRangePresets(getLagosDate())[0].range,
    assetCode: route.params.assetCode,
    year: getLagosYear(),
  }));
  const isStatement = selection.kind === "statement";

  function updateSelection(changes: Partial<Selection>) {
    setSelection({ ...selection, ...changes });
    clearError();
  }

  return (
    <Screen
      title="Statement"
      footer={
        <>
          <OfflineBanner message="Reconnect to get a statement." />
          <RequestErrorBanner error={error} selection={selection} />
          <Button
            label={isStatement ? "Get statement" : "Get report"}
            icon="download"
            disabled={!isOnline}
            isLoading={isSubmitting}
            onPress={() => submitAction(buildRequest(selection))}
          />
        </>
      }
    >
      <SegmentedControl
        segments={KIND_SEGMENTS}
        value={selection.kind}
        onChange={(kind) => updateSelection({ kind })}
      />
      <ReportCard kind={selection.kind} />
      {isStatement ? (
        <>
          <DateRangeFields
            value={selection.range}
            onChange={(range) => updateSelection({ range })}
          />
          <AssetFilterField
            value={selection.assetCode}
            onChange={(assetCode) => updateSelection({ assetCode })}
          />
        </>
      ) : (
        <YearField
          value={selection.year}
          onChange={(year) => updateSelection({ year })}
        />
      )}
      <FormatPicker
        value={selection.format}
        onChange={(format) => updateSelection({ format })}
      />
      {selection.format === "pdf" && <UnverifiedNameBanner />}
    </Screen>
  );
}

function buildRequest({
  kind,
  format,
  range,
  assetCode,
  year,
}: Selection): DocumentRequest {
  const suffix = format === "pdf" ? "/pdf" : "";
  return kind === "statement"
    ? { path: `/v1/statements${suffix}`, body: { ...range, assetCode } }
    : { path: `/v1/gains-reports${suffix}`, body: { year } };
}

function RequestErrorBanner({
  error,
  selection: { kind, format },
}: {
  error: ApiError | undefined;
  selection: Selection;
}) {
  const alternatives = [
    kind === "statement" && "a shorter period",
    format === "pdf" && "a spreadsheet",
  ].filter(Boolean);
  return hasErrorCode(error, "statement_too_large") &&
    alternatives.length > 0 ? (
    <Banner
      tone="danger"
      message={`${describeError(error)} Choose ${alternatives.join(" or ")}.`}
    />
  ) : (
    <ErrorBanner error={error} />
  );
}

function UnverifiedNameBanner() {
  const navigation = useAppNavigation();
  return useProfile().legalName ? null : (
    <Banner
      tone="info"
      message="The PDF can’t show your name until you verify your identity."
      action={{
        label: "Verify identity",
        onPress: () => navigation.navigate("Identity"),
      }}
    />
  );
}
