import {
  usePauseScheduleMutation,
  useResumeScheduleMutation,
  useSkipScheduleOccurrenceMutation,
  type Instruction,
  type ScheduleResponse,
} from "@canji/api-client";
import { useState } from "react";

import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { QuickAction } from "@/components/QuickAction";
import { HStack } from "@/components/Stack";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToast } from "@/hooks/useToast";
import { describeError } from "@/utils/describeError";

import { formatRunDate, getFirstRunDate, shiftDate } from "./recurrence";
import { StopInstructionSheet } from "./StopInstructionSheet";

// Each kind has its own routes, so this build cannot change a kind that a newer server adds.
const SUPPORTED_KINDS = ["order", "schedule", "cash_out_rule"];

/** The controls of an open instruction. Only Edit leads to the PIN. */
export function InstructionActions({
  instruction,
}: {
  instruction: Instruction;
}) {
  const navigation = useAppNavigation();
  const disabled = !useIsOnline();
  const [isStopping, setIsStopping] = useState(false);

  function openEditor() {
    if (instruction.kind === "order") {
      navigation.navigate("EditOrder", { order: instruction });
    } else if (instruction.kind === "schedule") {
      navigation.navigate("Repeat", { schedule: instruction });
    } else {
      navigation.navigate("CashOut", { assetCode: instruction.assetCode });
    }
  }

  if (!SUPPORTED_KINDS.includes(instruction.kind)) {
    return null;
  }
  return (
    <HStack gap="xs">
      {instruction.kind === "schedule" && (
        <>
          <SkipAction schedule={instruction} disabled={disabled} />
          <PauseAction schedule={instruction} disabled={disabled} />
        </>
      )}
      <QuickAction
        icon="edit"
        label="Edit"
        disabled={disabled}
        onPress={openEditor}
      />
      <QuickAction
        icon="close"
        label={instruction.kind === "order" ? "Cancel" : "Stop"}
        disabled={disabled}
        onPress={() => setIsStopping(true)}
      />
      <StopInstructionSheet
        instruction={instruction}
        isOpen={isStopping}
        onClose={() => setIsStopping(false)}
      />
    </HStack>
  );
}

type ScheduleActionProps = { schedule: ScheduleResponse; disabled: boolean };

function SkipAction({ schedule, disabled }: ScheduleActionProps) {
  const [skipOccurrence, { isLoading, error, reset }] =
    useSkipScheduleOccurrenceMutation();
  // The sheet keeps its own date, so that a run or a reload cannot change what it skips.
  const [sheet, setSheet] = useState({
    runDate: schedule.startDate,
    isOpen: false,
  });
  const { runDate } = sheet;
  const followingDate = getFirstRunDate(schedule, shiftDate(runDate, 1));
  const { nextRunDate } = schedule;

  function closeSheet() {
    reset();
    setSheet({ runDate, isOpen: false });
  }

  async function submitSkip() {
    const { data } = await skipOccurrence({
      scheduleId: schedule.id,
      skipRequest: { runDate },
    });
    if (data) {
      closeSheet();
    }
  }

  return (
    <>
      <QuickAction
        icon="skipForward"
        label="Skip next"
        disabled={disabled || !nextRunDate}
        onPress={() =>
          nextRunDate && setSheet({ runDate: nextRunDate, isOpen: true })
        }
      />
      <ConfirmActionSheet
        isOpen={sheet.isOpen}
        title={`Skip ${formatRunDate(runDate)}?`}
        message={`It carries on from ${formatRunDate(followingDate)}.`}
        confirmLabel="Skip it"
        dismissLabel="Keep it"
        isLoading={isLoading}
        error={error}
        onConfirm={submitSkip}
        onClose={closeSheet}
      />
    </>
  );
}

function PauseAction({ schedule, disabled }: ScheduleActionProps) {
  const showToast = useToast();
  const [pauseSchedule, pausing] = usePauseScheduleMutation();
  const [resumeSchedule, resuming] = useResumeScheduleMutation();
  const isPaused = schedule.status === "paused";

  async function togglePause() {
    const changeSchedule = isPaused ? resumeSchedule : pauseSchedule;
    const { error } = await changeSchedule({ scheduleId: schedule.id });
    if (error) {
      showToast(describeError(error));
    }
  }

  return (
    <QuickAction
      icon={isPaused ? "playCircle" : "pauseCircle"}
      label={isPaused ? "Resume" : "Pause"}
      disabled={disabled || pausing.isLoading || resuming.isLoading}
      onPress={() => void togglePause()}
    />
  );
}
