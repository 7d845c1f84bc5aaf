import {
  useGetIdentityQuery,
  type VirtualAccountStatus,
} from "@canji/api-client";
import type { PropsWithChildren } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { QueryView } from "@/components/QueryView";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { CoinIllustration, type CoinSymbol } from "@/svgs/CoinIllustration";

import { IdNumberForm } from "./IdNumberForm";
import { VirtualAccountSkeleton } from "./VirtualAccountCard";

/** Takes the place of an account number that the bank has not issued yet. */
export function UnopenedAccountCard({
  status,
}: {
  status: VirtualAccountStatus;
}) {
  return status === "identity_required" ? (
    <IdentityRequest />
  ) : (
    <StatusCard
      symbol="pending"
      title="Opening your account number"
      message="Our partner bank is setting it up. It will appear here as soon as it’s ready, and USSD works meanwhile."
    />
  );
}

function IdentityRequest() {
  const navigation = useAppNavigation();
  const query = useGetIdentityQuery();
  return (
    <QueryView
      query={query}
      subject="your account number"
      isInline
      skeleton={<VirtualAccountSkeleton />}
    >
      {({ record }) =>
        record ? (
          <StatusCard
            title="One more step"
            message={`Our partner bank needs your ${record.idType.toUpperCase()}. We keep only its last digits, so please enter it again.`}
          >
            <IdNumberForm record={record} />
          </StatusCard>
        ) : (
          <StatusCard
            symbol="lock"
            title="Get your account number"
            message="Our partner bank needs your BVN or NIN before it can open one in your name."
          >
            <Button
              label="Verify my identity"
              onPress={() => navigation.navigate("VerifyIdentity")}
            />
          </StatusCard>
        )
      }
    </QueryView>
  );
}

type StatusCardProps = { symbol?: CoinSymbol; title: string; message: string };

function StatusCard({
  symbol,
  title,
  message,
  children,
}: PropsWithChildren<StatusCardProps>) {
  const isCompact = useIsCompactHeight();
  return (
    <Card isOutlined gap="lg">
      <VStack align="center" gap="sm">
        {symbol && (
          <CoinIllustration symbol={symbol} size={isCompact ? 80 : 110} />
        )}
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </VStack>
      {children}
    </Card>
  );
}
