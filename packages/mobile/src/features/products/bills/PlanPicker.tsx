import type { BillCategory, BillPlanResponse } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { AmountText } from "@/components/AmountText";
import { InlineEmptyState } from "@/components/EmptyState";
import { OptionGrid } from "@/components/OptionGrid";
import { QueryView } from "@/components/QueryView";
import { Skeleton, SkeletonGroup } from "@/components/Skeleton";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { formatCount } from "@/utils/formatText";

import type { BillForm } from "./useBillForm";

type PlanPickerProps = { category: BillCategory; form: BillForm };

export function PlanPicker({ category, form }: PlanPickerProps) {
  const { provider, plansQuery, plan: selectedPlan, setValue } = form;
  if (!provider) {
    return (
      <InlineEmptyState
        symbol="search"
        title="Plans will show here"
        message={`Choose a ${category === "data" ? "network" : "provider"} to see today’s prices.`}
      />
    );
  }

  return (
    <QueryView
      query={{ ...plansQuery, data: plansQuery.currentData }}
      subject={`the ${provider.name} plans`}
      isInline
      skeleton={<PlanSkeleton />}
    >
      {({ items }) =>
        items.length === 0 ? (
          <InlineEmptyState
            symbol="search"
            title="No plans right now"
            message={`${provider.name} has no plans on sale at the moment.`}
            action={{ label: "Check again", onPress: plansQuery.refetch }}
          />
        ) : (
          <OptionGrid
            label="Plan"
            columnCount={3}
            options={items}
            selectedCode={selectedPlan?.code}
            onSelect={(code) => setValue("planCode", code)}
            renderOption={(plan) => <PlanOption plan={plan} />}
          />
        )
      }
    </QueryView>
  );
}

function PlanOption({
  plan: { name, priceNgn, validityDays },
}: {
  plan: BillPlanResponse;
}) {
  return (
    <>
      <VStack justify="center" style={styles.name}>
        <Text variant="bodyStrong" align="center">
          {name}
        </Text>
      </VStack>
      <VStack align="center">
        <AmountText
          amount={priceNgn}
          code="NGN"
          variant="labelStrong"
          color="link"
          precision="compact"
          isAlwaysVisible
        />
        <Text variant="caption" color="textMuted">
          {formatCount(validityDays, "day")}
        </Text>
      </VStack>
    </>
  );
}

function PlanSkeleton() {
  return (
    <SkeletonGroup gap="md">
      <Skeleton width={48} height={14} />
      <HStack justify="space-between" gap="sm" wraps>
        {Array.from({ length: 6 }, (_, index) => (
          <Skeleton key={index} width="31%" height={92} />
        ))}
      </HStack>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  // The prices of a row stay level when one of its names wraps.
  name: { flexGrow: 1 },
});
