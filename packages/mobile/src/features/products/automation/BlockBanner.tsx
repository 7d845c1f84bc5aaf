import type { Instruction } from "@canji/api-client";

import { Banner } from "@/components/Banner";
import { FrozenAccountBanner } from "@/features/money/payments/FrozenAccountBanner";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { describeBlockReason } from "./blockReasons";
import { getCost } from "./scheduledPayment";

/** Says why an instruction is waiting, and offers what would let it run. */
export function BlockBanner({ instruction }: { instruction: Instruction }) {
  const navigation = useAppNavigation();
  const reason = instruction.blockReason;

  if (reason === "account_frozen") {
    return <FrozenAccountBanner />;
  }
  if (reason === "approval_required") {
    return (
      <Banner
        tone="warning"
        icon="shield"
        message="After a security change, this waits until you approve it again."
        action={{
          label: "Review",
          onPress: () => navigation.navigate("ApproveInstructions"),
        }}
      />
    );
  }
  if (reason === "bank_account_removed") {
    return (
      <Banner
        tone="danger"
        message="You removed this bank account, so nothing more will be paid to it."
      />
    );
  }
  if (reason === null || instruction.kind !== "schedule") {
    return null;
  }
  if (reason === "price_increased") {
    return (
      <Banner
        tone="warning"
        message="The price went up, so we haven’t paid it."
        action={{
          label: "Review the new price",
          onPress: () =>
            navigation.navigate("Repeat", { schedule: instruction }),
        }}
      />
    );
  }
  const fundAction = {
    label: "Fund wallet",
    onPress: () =>
      navigation.navigate("Fund", {
        assetCode: getCost(instruction.payment).code,
      }),
  };
  return (
    <Banner
      tone="warning"
      icon="clock"
      title={`${describeBlockReason(reason)}.`}
      message="We’ll keep trying today, then skip this one."
      action={reason === "insufficient_funds" ? fundAction : undefined}
    />
  );
}
