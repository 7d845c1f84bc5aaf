import { useAcceptTermsMutation, useGetOperatorQuery } from "@canji/api-client";

import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ResultSkeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSubmission } from "@/hooks/useSubmission";
import { useToast } from "@/hooks/useToast";
import type { ScreenProps } from "@/routes";
import { joinParts } from "@/utils/formatText";

import { LegalLinks } from "./LegalLinks";

export function ConsentScreen({ navigation }: ScreenProps<"Consent">) {
  const showToast = useToast();
  const isOnline = useIsOnline();
  const query = useGetOperatorQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const operator = query.data;
  const [acceptTerms] = useAcceptTermsMutation();
  const { submitAction, isSubmitting, error } = useSubmission(
    async (termsVersion: string) => {
      await acceptTerms({ consentRequest: { termsVersion } }).unwrap();
      showToast("Terms accepted");
      navigation.popTo("Tabs", { screen: "Home" });
    },
  );

  return (
    <Screen
      title="Terms and privacy"
      footer={
        operator && (
          <>
            <ErrorBanner error={error} />
            <OfflineBanner message="Reconnect to continue." />
            <Button
              label="Accept both"
              disabled={!isOnline}
              isLoading={isSubmitting}
              onPress={() => submitAction(operator.termsVersion)}
            />
          </>
        )
      }
    >
      <QueryView
        query={query}
        subject="our terms"
        skeleton={<ResultSkeleton />}
      >
        {(data) => (
          <EmptyState
            symbol="document"
            title="Two documents to read"
            message="Take your time. You can still use your wallet and withdraw your money."
          >
            <LegalLinks operator={data} />
            <Text variant="caption" color="textMuted" align="center">
              {joinParts(data.legalName, `Version ${data.termsVersion}`)}
            </Text>
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
