import {
  pagedLists,
  useGetRemittanceProfileQuery,
  type RemittanceProfileResponse,
} from "@canji/api-client";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/PagedList";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { ListSkeleton, Skeleton } from "@/components/Skeleton";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFallbackPolling } from "@/hooks/useFallbackPolling";
import { spacing } from "@/theme";

import { ConversionPreference } from "./ConversionPreference";
import { HandleCard } from "./HandleCard";
import { RemittanceInstructions } from "./RemittanceInstructions";
import { RemittanceRow } from "./RemittanceRow";

const TITLE = "Money from abroad";
const TRANSFER_POLL_INTERVAL_MS = 15_000;

export function RemittanceScreen() {
  const query = useGetRemittanceProfileQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  return query.data ? (
    <RemittanceOverview profile={query.data} />
  ) : (
    <Screen title={TITLE}>
      <QueryView
        query={query}
        subject="your link"
        skeleton={
          <>
            <Skeleton height={210} />
            <Skeleton height={44} />
            <ListSkeleton rowCount={3} />
          </>
        }
      />
    </Screen>
  );
}

function RemittanceOverview({
  profile,
}: {
  profile: RemittanceProfileResponse;
}) {
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const transfers = pagedLists.remittances.useInfiniteQuery(
    undefined,
    useFallbackPolling(TRANSFER_POLL_INTERVAL_MS),
  );

  return (
    <Screen
      title={TITLE}
      scrolls={false}
      headerAction={
        <IconButton
          icon="info"
          label="How it works"
          onPress={() => setIsHelpOpen(true)}
        />
      }
    >
      <PagedList
        query={transfers}
        subject="your payments"
        header={
          <VStack gap="lg" style={styles.header}>
            <HandleCard profile={profile} />
            {/* The key discards a pending choice once the server's value changes. */}
            <ConversionPreference
              key={String(profile.convertToNgn)}
              profile={profile}
            />
            <Section title="Incoming" />
          </VStack>
        }
        renderItem={(transfer) => <RemittanceRow transfer={transfer} />}
        emptyState={
          <Card isOutlined gap="md">
            <Text variant="bodyStrong">Nothing yet. Here’s how it works.</Text>
            <RemittanceInstructions profile={profile} />
          </Card>
        }
      />
      <Sheet
        title="How it works"
        isOpen={isHelpOpen}
        onClose={() => setIsHelpOpen(false)}
      >
        <RemittanceInstructions profile={profile} />
        <Button
          label="Got it"
          variant="secondary"
          onPress={() => setIsHelpOpen(false)}
        />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginVertical: spacing.sm } });
