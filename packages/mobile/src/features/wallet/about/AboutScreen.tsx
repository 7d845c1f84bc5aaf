import { useGetOperatorQuery, type OperatorResponse } from "@canji/api-client";

import { Card } from "@/components/Card";
import { DetailList, DetailRow } from "@/components/DetailList";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { CardListSkeleton } from "@/components/Skeleton";
import { HStack, VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { SupportContactLink } from "@/features/wallet/support/SupportContactLink";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/store/hooks";
import { Logo } from "@/svgs/Logo";

import { LegalLinks } from "./LegalLinks";

/** The screen works without a session. */
export function AboutScreen() {
  const { appVersion } = useServices();
  const query = useGetOperatorQuery();

  return (
    <Screen title="About" onRefresh={query.refetch}>
      <Card background="accentBackground" hasMotif>
        <HStack gap="lg">
          <Logo size={64} />
          <VStack flex={1}>
            <Text variant="amount">canji</Text>
            <Text variant="caption" color="textMuted">
              {`Version ${appVersion}`}
            </Text>
          </VStack>
        </HStack>
      </Card>
      <QueryView
        query={query}
        subject="our details"
        skeleton={<CardListSkeleton cardHeight={112} />}
        isInline
      >
        {(operator) => (
          <>
            <OperatorCard operator={operator} />
            <LegalLinks operator={operator} />
            <TermsVersions currentVersion={operator.termsVersion} />
            <SupportContactLink label="Contact us" />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function OperatorCard({ operator }: { operator: OperatorResponse }) {
  const fields = Object.entries({
    "Canji is run by": operator.legalName,
    Address: operator.address,
    Licence: operator.licence,
  }).filter(([, text]) => text);

  return fields.length === 0 ? null : (
    <Card isOutlined gap="md">
      {fields.map(([label, text]) => (
        <VStack key={label}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant="bodyMedium" selectable>
            {text}
          </Text>
        </VStack>
      ))}
    </Card>
  );
}

function TermsVersions({ currentVersion }: { currentVersion: string }) {
  const acceptedVersion = useAppSelector(
    (state) => state.walletCache.profile?.acceptedTermsVersion,
  );
  return (
    <DetailList>
      <DetailRow label="Current terms" value={currentVersion} />
      {acceptedVersion && (
        <DetailRow label="You accepted" value={acceptedVersion} />
      )}
    </DetailList>
  );
}
