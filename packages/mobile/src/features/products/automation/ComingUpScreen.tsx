import {
  useListEndedInstructionsQuery,
  type Instruction,
  type InstructionOverview,
} from "@canji/api-client";
import { useState, type ReactElement } from "react";

import { OfflineBanner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { FrozenAccountBanner } from "@/features/money/payments/FrozenAccountBanner";
import { useProfile } from "@/hooks/useProfile";

import { AddInstructionSheet } from "./AddInstructionSheet";
import { InstructionRow } from "./InstructionRow";
import { OrderCard } from "./OrderCard";
import { ApprovalBanner, ShortfallBanner } from "./OverviewBanners";
import { PriceAlertRow } from "./PriceAlertRow";
import { useOverview } from "./useOverview";

export function ComingUpScreen() {
  const query = useOverview();
  const endedQuery = useListEndedInstructionsQuery();
  const isFrozen = useProfile().status === "frozen";
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen
      title="Coming up"
      gap="md"
      headerAction={
        query.data && (
          <IconButton
            icon="plus"
            label="Add"
            onPress={() => setIsAdding(true)}
          />
        )
      }
      onRefresh={() => Promise.all([query.refetch(), endedQuery.refetch()])}
    >
      <OfflineBanner message="Your orders and repeats still run." />
      {isFrozen && <FrozenAccountBanner />}
      <QueryView query={query} subject="what’s coming up">
        {(overview) => (
          <>
            <OpenInstructions
              overview={overview}
              onAdd={() => setIsAdding(true)}
            />
            <Group
              title="Ended"
              rows={renderRows(endedQuery.data?.items ?? [])}
            />
            <AddInstructionSheet
              earliestRunDate={overview.rules.earliestRunDate}
              isOpen={isAdding}
              onClose={() => setIsAdding(false)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function OpenInstructions({
  overview,
  onAdd,
}: {
  overview: InstructionOverview;
  onAdd: () => void;
}) {
  const { schedules, orders, cashOutRules, priceAlerts } = overview;
  if ([schedules, orders, cashOutRules, priceAlerts].flat().length === 0) {
    return (
      <EmptyState
        symbol="pending"
        title="Nothing coming up"
        message="Repeat a payment, wait for a price, or send coins straight to your bank."
        action={{ label: "Set one up", onPress: onAdd }}
      />
    );
  }
  return (
    <>
      <ApprovalBanner unapprovedCount={overview.unapprovedCount} />
      {overview.shortfalls.map((shortfall) => (
        <ShortfallBanner
          key={shortfall.assetCode}
          shortfall={shortfall}
          earliestRunDate={overview.rules.earliestRunDate}
        />
      ))}
      <Group title="Repeating" rows={renderRows(schedules)} />
      <Group
        title="Waiting for a price"
        gap="sm"
        rows={orders.map((order) => (
          <OrderCard key={order.id} order={order} />
        ))}
      />
      <Group title="When coins arrive" rows={renderRows(cashOutRules)} />
      <Group
        title="Price alerts"
        rows={priceAlerts.map((alert) => (
          <PriceAlertRow key={alert.id} alert={alert} />
        ))}
      />
    </>
  );
}

function renderRows(instructions: Instruction[]) {
  return instructions.map((instruction) => (
    <InstructionRow key={instruction.id} instruction={instruction} />
  ));
}

function Group({
  title,
  rows,
  gap,
}: {
  title: string;
  rows: ReactElement[];
  gap?: "sm";
}) {
  return rows.length === 0 ? null : (
    <VStack gap={gap}>
      <Text role="heading" variant="label" color="textMuted">
        {title}
      </Text>
      {rows}
    </VStack>
  );
}
