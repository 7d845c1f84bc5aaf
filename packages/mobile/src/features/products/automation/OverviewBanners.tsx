import type { Shortfall } from "@canji/api-client";
import { parseISO } from "date-fns/parseISO";

import { useMaskedText } from "@/components/AmountText";
import { Banner } from "@/components/Banner";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useProfile } from "@/hooks/useProfile";
import { formatCompactAmount } from "@/utils/formatAmount";
import { formatDate } from "@/utils/formatDate";
import { formatCount } from "@/utils/formatText";

/** Shows nothing on a frozen account, which cannot approve and has its own banner. */
export function ApprovalBanner({
  unapprovedCount,
}: {
  unapprovedCount: number;
}) {
  const navigation = useAppNavigation();
  const isFrozen = useProfile().status === "frozen";
  if (unapprovedCount === 0 || isFrozen) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="shield"
      title={`${formatCount(unapprovedCount, "automatic payment is", "automatic payments are")} on hold.`}
      message="After a security change, nothing runs until you approve it again."
      action={{
        label: "Review",
        onPress: () => navigation.navigate("ApproveInstructions"),
      }}
    />
  );
}

type ShortfallBannerProps = { shortfall: Shortfall; earliestRunDate: string };

export function ShortfallBanner({
  shortfall: { amount, assetCode, runDate, includesOverdueLoan },
  earliestRunDate,
}: ShortfallBannerProps) {
  const navigation = useAppNavigation();
  const amountText = useMaskedText(formatCompactAmount(amount, assetCode));
  const deadline =
    runDate < earliestRunDate
      ? "today"
      : `before ${formatDate(parseISO(runDate))}`;
  return (
    <Banner
      tone="warning"
      icon="alertCircle"
      title={`Add ${amountText} ${deadline}`}
      message={`to cover everything that is due${includesOverdueLoan ? ", with your overdue loan" : ""}.`}
      action={{
        label: "Fund wallet",
        onPress: () => navigation.navigate("Fund", { assetCode }),
      }}
    />
  );
}
