import type { RemittanceProfileResponse } from "@canji/api-client";

import { IconBadge } from "@/components/Badge";
import type { IconName } from "@/components/Icon";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { formatAmount } from "@/utils/formatAmount";

export function RemittanceInstructions({
  profile: { holdThresholdUsd, holdWindowDays, holdHours },
}: {
  profile: RemittanceProfileResponse;
}) {
  const threshold = formatAmount(holdThresholdUsd, "USD", {
    precision: "compact",
  });
  return (
    <Column gap="md">
      <Instruction
        icon="share"
        title="Share your link"
        message="They need to open it. Money sent straight from the PayPal app can’t find you."
      />
      <Instruction
        icon="globe"
        title="They pay in dollars"
        message="PayPal takes its fee from what they send."
      />
      <Instruction
        icon="download"
        title="It lands in your wallet"
        message={`Past ${threshold} in ${holdWindowDays} days, we hold a payment for up to ${holdHours} hours first.`}
      />
    </Column>
  );
}

function Instruction({
  icon,
  title,
  message,
}: {
  icon: IconName;
  title: string;
  message: string;
}) {
  return (
    <Row accessible gap="md" align="flex-start">
      <IconBadge icon={icon} />
      <Column flex={1}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </Column>
    </Row>
  );
}
