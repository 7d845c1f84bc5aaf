import {
  pagedLists,
  useGetInstructionQuery,
  type Instruction,
} from "@canji/api-client";
import { StyleSheet } from "react-native";

import { PagedList } from "@/components/PagedList";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { CardListSkeleton } from "@/components/Skeleton";
import { HStack, VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { NicknameChip } from "@/features/money/nicknames/NicknameChip";
import { useFallbackPolling } from "@/hooks/useFallbackPolling";
import type { ScreenProps } from "@/routes";
import { spacing } from "@/theme";
import { formatUnknownValue, joinParts } from "@/utils/formatText";

import { BlockBanner } from "./BlockBanner";
import { EventRow } from "./EventRow";
import { InstructionActions } from "./InstructionActions";
import { InstructionTerms } from "./InstructionTerms";
import { describePaymentAccount, getPaymentName } from "./scheduledPayment";
import { POLL_INTERVAL_MS } from "./useOverview";

const TITLES = {
  order: "Order",
  schedule: "Repeat",
  cash_out_rule: "Automatic cash-out",
};

export function InstructionScreen({ route }: ScreenProps<"Instruction">) {
  const polling = useFallbackPolling(POLL_INTERVAL_MS);
  const query = useGetInstructionQuery(route.params, polling);
  const eventsQuery = pagedLists.instructionEvents.useInfiniteQuery(
    route.params.instructionId,
    polling,
  );
  const instruction = query.data;

  return instruction ? (
    <Screen
      title={TITLES[instruction.kind] ?? formatUnknownValue(instruction.kind)}
      scrolls={false}
    >
      <PagedList
        query={eventsQuery}
        subject="its history"
        header={<InstructionHeader instruction={instruction} />}
        renderItem={(event) => <EventRow event={event} />}
        emptyState={<Text color="textMuted">Nothing has happened yet.</Text>}
      />
    </Screen>
  ) : (
    <Screen>
      <QueryView
        query={query}
        subject="the details"
        skeleton={<CardListSkeleton cardHeight={120} />}
      />
    </Screen>
  );
}

function InstructionHeader({ instruction }: { instruction: Instruction }) {
  return (
    <VStack gap="lg" style={styles.header}>
      <BlockBanner instruction={instruction} />
      <InstructionTerms instruction={instruction} />
      {instruction.kind === "schedule" && instruction.counterpartyId && (
        <HStack justify="center">
          <NicknameChip
            counterpartyId={instruction.counterpartyId}
            nickname={instruction.nickname}
            description={joinParts(
              getPaymentName(instruction.payment),
              describePaymentAccount(instruction.payment),
            )}
          />
        </HStack>
      )}
      {!instruction.endedAt && <InstructionActions instruction={instruction} />}
      <Text role="heading" variant="heading">
        History
      </Text>
    </VStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
