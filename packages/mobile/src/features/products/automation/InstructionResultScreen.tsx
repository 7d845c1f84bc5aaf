import { useGetInstructionQuery, type Instruction } from "@canji/api-client";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { HomeButton } from "@/components/HomeButton";
import { Screen } from "@/components/Screen";
import { VStack } from "@/components/Stack";
import { ReceiptPlaceholder } from "@/features/money/payments/ReceiptPlaceholder";
import { TransactionResult } from "@/features/money/transactions/ResultScreen";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { ScreenProps } from "@/routes";

import { BlockBanner } from "./BlockBanner";
import { InstructionTerms } from "./InstructionTerms";
import { ShortfallBanner } from "./OverviewBanners";
import { useOverview } from "./useOverview";

const OUTCOMES = {
  order: {
    title: "Your order is placed",
    message:
      "We check the price every minute, and tell you when it goes through.",
  },
  schedule: {
    title: "Your repeat is saved",
    message: "We’ll warn you a day ahead if your balance won’t cover it.",
  },
  cash_out_rule: {
    title: "Automatic cash-out is on",
    message: "It starts with the next deposit to your address.",
  },
};
const GENERIC_OUTCOME = {
  title: "It’s saved",
  message: "You’ll find it in Coming up.",
};
const ENDED_OUTCOME = {
  title: "This has ended",
  message: "Its history is in Coming up.",
};

/** The outcome of creating or editing an instruction. */
export function InstructionResultScreen({
  navigation,
  route,
}: ScreenProps<"InstructionResult">) {
  const query = useGetInstructionQuery(route.params);
  const instruction = query.data;

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
  }, []);

  if (instruction?.kind === "order" && instruction.transactionId) {
    return <TransactionResult transactionId={instruction.transactionId} />;
  }
  return (
    <Screen
      hasHeader={false}
      footer={
        <>
          <Button
            label="See what’s coming up"
            variant="secondary"
            onPress={() => navigation.replace("ComingUp")}
          />
          <HomeButton />
        </>
      }
    >
      {instruction ? (
        <Outcome instruction={instruction} />
      ) : (
        <ReceiptPlaceholder query={query} />
      )}
    </Screen>
  );
}

function Outcome({ instruction }: { instruction: Instruction }) {
  const overview = useOverview().data;
  const outcome = instruction.endedAt
    ? ENDED_OUTCOME
    : (OUTCOMES[instruction.kind] ?? GENERIC_OUTCOME);
  useAnnouncement(outcome.title);

  return (
    <EmptyState
      symbol={instruction.endedAt ? "returned" : "success"}
      {...outcome}
    >
      <VStack gap="md">
        <InstructionTerms instruction={instruction} />
        <BlockBanner instruction={instruction} />
        {instruction.kind === "schedule" &&
          !instruction.blockReason &&
          overview?.shortfalls.map((shortfall) => (
            <ShortfallBanner
              key={shortfall.assetCode}
              shortfall={shortfall}
              earliestRunDate={overview.rules.earliestRunDate}
            />
          ))}
      </VStack>
    </EmptyState>
  );
}
