import type { RemittanceProfileResponse } from "@canji/api-client";

import { IconBadge } from "@/components/Badge";
import type { IconName } from "@/components/Icon";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { formatCompactAmount } from "@/utils/formatAmount";

export function RemittanceInstructions({
  profile: { holdThresholdUsd, holdWindowDays, holdHours },
}: {
  profile: RemittanceProfileResponse;
}) {
  const threshold = formatCompactAmount(holdThresholdUsd, "USD");
  return (
    <VStack gap="md">
      <Step
        icon="share"
        title="Share your link"
        message="They must pay through it, not straight from the PayPal app."
      />
      <Step
        icon="globe"
        title="They pay in dollars"
        message="PayPal takes its fee out of the amount that they send."
      />
      <Step
        icon="download"
        title="It lands in your wallet"
        message={`If you get more than ${threshold} in ${holdWindowDays} days, we first hold it for up to ${holdHours} hours.`}
      />
    </VStack>
  );
}

function Step({
  icon,
  title,
  message,
}: {
  icon: IconName;
  title: string;
  message: string;
}) {
  return (
    <HStack accessible gap="md" align="flex-start">
      <IconBadge icon={icon} />
      <VStack flex={1}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </VStack>
    </HStack>
  );
}
