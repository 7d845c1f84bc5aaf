import { useGetIdentityQuery } from "@canji/api-client";
import type { ComponentProps } from "react";

import { OutcomeScreen } from "@/components/OutcomeScreen";

import { TierCard } from "./TierCard";

/** The outcome of an identity step, with the limits of the tier that the step leads to. */
export function TierOutcome({
  kycTier,
  ...outcomeProps
}: ComponentProps<typeof OutcomeScreen> & { kycTier: number }) {
  const { data: identity } = useGetIdentityQuery();
  const tier = identity?.tiers[kycTier];

  return (
    <OutcomeScreen {...outcomeProps}>
      {tier && <TierCard tier={tier} identity={identity} />}
    </OutcomeScreen>
  );
}
