import { memo } from "react";

import { Section } from "@/components/Section";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { InstructionRow } from "./InstructionRow";
import { ApprovalBanner } from "./OverviewBanners";
import { PriceAlertRow } from "./PriceAlertRow";
import { useOverview } from "./useOverview";

const ROW_COUNT = 3;

/** Home's preview: the next repeat and the newest order, then whatever else fits. */
export const ComingUpSection = memo(function ComingUpSection() {
  const navigation = useAppNavigation();
  const overview = useOverview(ROW_COUNT).data;
  if (!overview) {
    return null;
  }

  const { schedules, orders, cashOutRules, priceAlerts } = overview;
  const scheduleCount = ROW_COUNT - Math.min(orders.length, 1);
  const rows = [
    ...[...schedules.slice(0, scheduleCount), ...orders, ...cashOutRules].map(
      (instruction) => (
        <InstructionRow key={instruction.id} instruction={instruction} />
      ),
    ),
    ...priceAlerts.map((alert) => (
      <PriceAlertRow key={alert.id} alert={alert} />
    )),
  ];
  return rows.length === 0 ? null : (
    <Section
      title="Coming up"
      action={{
        label: "See all",
        accessibilityLabel: "See all that is coming up",
        onPress: () => navigation.navigate("ComingUp"),
      }}
    >
      {rows.slice(0, ROW_COUNT)}
    </Section>
  );
});

/** Shares its request with `ComingUpSection`. */
export function HomeApprovalBanner() {
  const overview = useOverview(ROW_COUNT).data;
  return <ApprovalBanner unapprovedCount={overview?.unapprovedCount ?? 0} />;
}
