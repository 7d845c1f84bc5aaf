import type { InvestmentResponse } from "@canji/api-client";

import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";

type DisclosureProps = {
  terms: Pick<InvestmentResponse, "returnPayer" | "riskStatement">;
};

/** The operator's own words. An investment that was bought before they existed has none. */
export function Disclosure({
  terms: { returnPayer, riskStatement },
}: DisclosureProps) {
  return returnPayer && riskStatement ? (
    <VStack gap="xs">
      <Text variant="caption">
        <Text variant="labelStrong">Return paid by:</Text> {returnPayer}
      </Text>
      <Text variant="caption">
        <Text variant="labelStrong">Risk:</Text> {riskStatement}
      </Text>
    </VStack>
  ) : null;
}
