import {
  useCancelOrderMutation,
  useStopCashOutRuleMutation,
  useStopScheduleMutation,
  type Instruction,
} from "@canji/api-client";

import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { useSubmission } from "@/hooks/useSubmission";

const STOP_TEXTS = {
  order: {
    label: "Cancel order",
    title: "Cancel this order?",
    message: "What we set aside goes straight back to your balance.",
  },
  schedule: {
    label: "Stop repeating",
    title: "Stop this repeat?",
    message:
      "It won’t run again. A payment that has already started still finishes.",
  },
  cash_out_rule: {
    label: "Stop cashing out",
    title: "Stop cashing out?",
    message: "New deposits will stay in your wallet as coins.",
  },
};

export function getStopTexts({ kind }: Instruction) {
  return STOP_TEXTS[kind] ?? STOP_TEXTS.schedule;
}

type StopInstructionSheetProps = {
  instruction: Instruction;
  isOpen: boolean;
  onClose: () => void;
};

export function StopInstructionSheet({
  instruction,
  isOpen,
  onClose,
}: StopInstructionSheetProps) {
  const [cancelOrder] = useCancelOrderMutation();
  const [stopSchedule] = useStopScheduleMutation();
  const [stopRule] = useStopCashOutRuleMutation();
  const { id, kind } = instruction;
  const { label, title, message } = getStopTexts(instruction);

  const { submitAction, isSubmitting, error, clearError } = useSubmission(
    async () => {
      const requests = {
        order: () => cancelOrder({ orderId: id }),
        schedule: () => stopSchedule({ scheduleId: id }),
        cash_out_rule: () => stopRule({ ruleId: id }),
      };
      await requests[kind]().unwrap();
      onClose();
    },
  );

  return (
    <ConfirmActionSheet
      isOpen={isOpen}
      title={title}
      message={message}
      confirmLabel={label}
      dismissLabel="Keep it"
      isLoading={isSubmitting}
      error={error}
      onConfirm={submitAction}
      onClose={() => {
        clearError();
        onClose();
      }}
    />
  );
}
