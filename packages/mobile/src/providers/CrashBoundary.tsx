import { hideAsync } from "expo-splash-screen";
import { useEffect, type PropsWithChildren } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/store/hooks";

export function CrashBoundary({ children }: PropsWithChildren) {
  const { crashReporter } = useServices();
  const userId = useAppSelector((state) => state.walletCache.profile?.id);

  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);

  function handleError(error: unknown) {
    crashReporter.reportError(error);
    // A crash in the first render happens before the navigator hides the splash screen.
    void hideAsync();
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen hasHeader={false}>
      <EmptyState
        symbol="retry"
        title="Something went wrong"
        message="Your money is safe. If you were making a payment, check Activity before you pay again."
        action={{ label: "Back to Home", onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
