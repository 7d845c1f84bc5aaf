import { useGetIdentityQuery, type IdentityResponse } from "@canji/api-client";

import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { HeroCard, HeroScreenSkeleton } from "@/components/HeroCard";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import type { ScreenProps } from "@/routes";

import { TierCard } from "./TierCard";

export function IdentityScreen({ navigation, route }: ScreenProps<"Identity">) {
  const query = useGetIdentityQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const nextStep = query.data && getNextStep(query.data);

  return (
    <Screen
      title="Identity and limits"
      gap="md"
      onRefresh={query.refetch}
      footer={
        nextStep && (
          <Button
            label={nextStep.label}
            onPress={() =>
              route.params?.isForPayment
                ? navigation.replace(nextStep.routeName)
                : navigation.navigate(nextStep.routeName)
            }
          />
        )
      }
    >
      <QueryView
        query={query}
        subject="your limits"
        skeleton={<HeroScreenSkeleton />}
      >
        {(identity) => (
          <>
            <OfflineBanner updatedAt={query.fulfilledTimeStamp} />
            <HeroCard
              label="Left of today’s withdrawal limit"
              amount={identity.remainingDailyLimitNgn}
              code="NGN"
              precision="compact"
              isAlwaysVisible
            >
              <Text variant="label" color="accent">
                {`Tier ${identity.kycTier} · resets at midnight in Lagos`}
              </Text>
            </HeroCard>
            <DocumentBanner identity={identity} />
            {identity.tiers.map((tier) => (
              <TierCard key={tier.kycTier} tier={tier} identity={identity} />
            ))}
            <Text variant="caption" color="textMuted">
              {`Transfers to other Canji users count as withdrawals. PayPal money above your ${identity.remittanceHoldWindowDays}-day amount still arrives, after a hold of a few days.`}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function getNextStep({ kycTier, latestDocument }: IdentityResponse) {
  if (kycTier === 0) {
    return {
      label: "Verify with BVN or NIN",
      routeName: "VerifyIdentity",
    } as const;
  }
  if (kycTier === 1 && latestDocument?.status !== "pending") {
    return {
      label: latestDocument ? "Upload another ID" : "Upload your ID",
      routeName: "UploadIdDocument",
    } as const;
  }
}

function DocumentBanner({
  identity: { latestDocument },
}: {
  identity: IdentityResponse;
}) {
  if (latestDocument?.status === "pending") {
    return (
      <Banner
        tone="warning"
        icon="clock"
        title="We’re checking your ID."
        message="We’ll tell you as soon as it’s done."
      />
    );
  }
  return latestDocument?.rejectionReason ? (
    <Banner
      tone="danger"
      title="We couldn’t accept your ID."
      message={latestDocument.rejectionReason}
    />
  ) : null;
}
