import { useListPasskeysQuery, useListSessionsQuery } from "@canji/api-client";

import { OfflineBanner } from "@/components/Banner";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Skeleton, SkeletonGroup } from "@/components/Skeleton";
import { PasskeySection } from "@/features/account/passkeys/PasskeySection";

import { SessionSection } from "./SessionSection";

// "Sign out others" also covers any session beyond this page.
const SESSIONS_QUERY = { limit: 100 };
const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

export function DevicesScreen() {
  const passkeysQuery = useListPasskeysQuery(undefined, QUERY_OPTIONS);
  const sessionsQuery = useListSessionsQuery(SESSIONS_QUERY, QUERY_OPTIONS);

  return (
    <Screen
      title="Passkeys and devices"
      gap="xl"
      onRefresh={() =>
        Promise.all([passkeysQuery.refetch(), sessionsQuery.refetch()])
      }
    >
      <OfflineBanner message="Reconnect to make changes." />
      <QueryView
        query={passkeysQuery}
        subject="your passkeys"
        skeleton={
          <>
            <SectionSkeleton />
            <SectionSkeleton />
          </>
        }
      >
        {(passkeys) => (
          <>
            <PasskeySection items={passkeys.items} />
            <QueryView
              query={sessionsQuery}
              subject="your devices"
              skeleton={<SectionSkeleton />}
              isInline
            >
              {(sessions) => <SessionSection items={sessions.items} />}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function SectionSkeleton() {
  return (
    <SkeletonGroup gap="sm">
      <Skeleton width={100} height={22} />
      <Skeleton height={132} />
    </SkeletonGroup>
  );
}
