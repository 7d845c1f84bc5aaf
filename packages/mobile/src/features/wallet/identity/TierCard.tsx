import type { IdentityResponse, TierResponse } from "@canji/api-client";

import { IconBadge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailList";
import type { IconName } from "@/components/Icon";
import { VStack, HStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { isPositive } from "@/utils/decimal";
import { formatCompactAmount, formatNaira } from "@/utils/formatAmount";
import { maskNumber } from "@/utils/formatText";

type TierCardProps = { tier: TierResponse; identity: IdentityResponse };

/** A tier's requirement and, unless the user is already above it, its limits. */
export function TierCard({ tier, identity }: TierCardProps) {
  const isCurrent = tier.kycTier === identity.kycTier;
  const isReached = tier.kycTier <= identity.kycTier;
  const { icon, description } = describeRequirement(tier.kycTier, identity);

  return (
    <Card isOutlined={!isCurrent} gap="md">
      <HStack gap="md">
        <IconBadge
          icon={isReached ? "check" : icon}
          tone={isReached ? "success" : "info"}
        />
        <VStack flex={1}>
          <Text
            role="heading"
            variant="bodyStrong"
          >{`Tier ${tier.kycTier}`}</Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </VStack>
        {isReached && (
          <StatusTag
            label={isCurrent ? "Your tier" : "Done"}
            tone={isCurrent ? "accent" : "success"}
          />
        )}
      </HStack>
      {tier.kycTier >= identity.kycTier && (
        <TierLimits tier={tier} identity={identity} />
      )}
    </Card>
  );
}

function TierLimits({ tier, identity }: TierCardProps) {
  const holdThreshold = formatCompactAmount(
    tier.remittanceHoldThresholdUsd,
    "USD",
  );

  return (
    <VStack gap="sm">
      <DetailRow
        label="Withdrawals"
        value={`${formatNaira(tier.dailyLimitNgn)} a day`}
      />
      <DetailRow
        label="Loan limit"
        value={
          isPositive(tier.maxLoanLimitNgn)
            ? `Grows to ${formatNaira(tier.maxLoanLimitNgn)}`
            : "No loans"
        }
      />
      <DetailRow
        label="PayPal with no hold"
        value={`${holdThreshold} in ${identity.remittanceHoldWindowDays} days`}
      />
    </VStack>
  );
}

function describeRequirement(
  kycTier: number,
  { record }: IdentityResponse,
): { icon: IconName; description: string } {
  if (kycTier === 0) {
    return { icon: "smartphone", description: "Your phone number" };
  }
  if (kycTier === 1) {
    const description = record
      ? `${record.idType.toUpperCase()} ${maskNumber(record.idNumberLastDigits)}`
      : "Your BVN or NIN";
    return { icon: "shield", description };
  }
  return { icon: "creditCard", description: "A government ID" };
}
