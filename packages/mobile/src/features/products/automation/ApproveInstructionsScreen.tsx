import {
  useApproveInstructionsMutation,
  type Instruction,
} from "@canji/api-client";
import { useState } from "react";

import { Button } from "@/components/Button";
import { OutcomeScreen } from "@/components/OutcomeScreen";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenIntro } from "@/components/ScreenIntro";
import { CardListSkeleton } from "@/components/Skeleton";
import { HStack, VStack } from "@/components/Stack";
import { TextButton } from "@/components/TextButton";
import { PinPromptSheet } from "@/features/account/pins/PinPromptSheet";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import { usePaymentBlocker } from "@/features/money/payments/usePaymentBlocker";

import { needsApproval } from "./blockReasons";
import { describeInstruction } from "./describeInstruction";
import { InstructionTerms } from "./InstructionTerms";
import { getStopTexts, StopInstructionSheet } from "./StopInstructionSheet";
import { useOverview } from "./useOverview";

export function ApproveInstructionsScreen() {
  const query = useOverview();
  const blocker = usePaymentBlocker();
  const [approveInstructions] = useApproveInstructionsMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const overview = query.data;
  const instructions = overview
    ? [
        ...overview.schedules,
        ...overview.orders,
        ...overview.cashOutRules,
      ].filter(needsApproval)
    : [];

  function submitApproval(pin: string) {
    const instructionIds = instructions.map(({ id }) => id);
    return approveInstructions({
      instructionApprovalRequest: { instructionIds, pin },
    })
      .unwrap()
      .then(() => setIsConfirming(false));
  }

  if (overview && instructions.length === 0) {
    return (
      <OutcomeScreen
        symbol="success"
        title="You’re all set"
        message="Nothing is waiting for your approval."
      />
    );
  }
  return (
    <Screen
      footer={
        overview && (
          <Button
            label={
              instructions.length === 1
                ? "Approve it"
                : `Approve all ${instructions.length}`
            }
            disabled={blocker !== undefined}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <ScreenIntro
        title="Are these still yours?"
        message="Stop any that you don’t recognise, then approve the rest."
      />
      <PaymentBlockerBanner blocker={blocker} />
      <QueryView
        query={query}
        subject="your orders and repeats"
        skeleton={<CardListSkeleton cardHeight={140} />}
      >
        {() =>
          instructions.map((instruction) => (
            <ReviewedInstruction
              key={instruction.id}
              instruction={instruction}
            />
          ))
        }
      </QueryView>
      <PinPromptSheet
        isOpen={isConfirming}
        title="Approve again"
        message="Your PIN approves the terms you’ve just checked. Anything that is due, or at its price, goes through right away."
        onSubmit={submitApproval}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

function ReviewedInstruction({ instruction }: { instruction: Instruction }) {
  const [isStopping, setIsStopping] = useState(false);
  const { label } = getStopTexts(instruction);
  return (
    <VStack gap="sm">
      <InstructionTerms instruction={{ ...instruction, blockReason: null }} />
      <HStack justify="flex-end">
        <TextButton
          label={label}
          accessibilityLabel={`${label}: ${describeInstruction(instruction).title}`}
          color="danger"
          onPress={() => setIsStopping(true)}
        />
      </HStack>
      <StopInstructionSheet
        instruction={instruction}
        isOpen={isStopping}
        onClose={() => setIsStopping(false)}
      />
    </VStack>
  );
}
