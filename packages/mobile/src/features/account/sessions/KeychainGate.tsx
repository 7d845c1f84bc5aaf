import { hideAsync } from "expo-splash-screen";
import { useEffect, useEffectEvent, type PropsWithChildren } from "react";
import { AppState } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { loadSessionAction } from "@/store/loadSessionAction";
import { signedOut } from "@/store/sessionSlice";

/** Replaces the app while the stored session cannot be read, as on an iPhone that is still locked. */
export function KeychainGate({ children }: PropsWithChildren) {
  const isUnreadable = useAppSelector((state) => state.keychain.isUnreadable);
  return isUnreadable ? <KeychainErrorScreen /> : children;
}

function KeychainErrorScreen() {
  const dispatch = useAppDispatch();
  const { tokenStorage } = useServices();
  const restoreSession = async () =>
    dispatch(await loadSessionAction(tokenStorage));
  const handleActivation = useEffectEvent(restoreSession);

  useEffect(() => {
    void hideAsync();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") {
        void handleActivation();
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <Screen
      hasHeader={false}
      footer={
        <>
          <Button label="Try again" onPress={restoreSession} />
          <Button
            label="Sign in again"
            variant="secondary"
            onPress={() => dispatch(signedOut())}
          />
        </>
      }
    >
      <EmptyState
        symbol="lock"
        title="We couldn’t open your wallet"
        message="This phone didn’t let us read your sign-in. Your money is safe."
      />
    </Screen>
  );
}
