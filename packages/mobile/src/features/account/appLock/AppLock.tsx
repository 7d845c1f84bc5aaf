import {
  createContext,
  useEffect,
  useEffectEvent,
  type PropsWithChildren,
} from "react";
import { AppState, Keyboard, StyleSheet, View } from "react-native";

import { useBiometricCheck } from "@/hooks/useBiometricCheck";
import { useAppSelector } from "@/store/hooks";

import { LockScreen } from "./LockScreen";

const BACKGROUND_TIMEOUT_MS = 5 * 60 * 1000;

/** The value is true while the lock screen covers the wallet. */
export const AppLockContext = createContext(false);

/** Covers the wallet at launch and after a long absence, until the phone authenticates the user. */
export function AppLock({
  isEnabled,
  children,
}: PropsWithChildren<{ isEnabled: boolean }>) {
  const wasRestored = useAppSelector((state) => state.session.wasRestored);
  const { status, startCheck } = useBiometricCheck("Unlock Canji", {
    startsOnMount: isEnabled && wasRestored,
    fallsBackToScreenLock: true,
  });
  const isLocked = status !== "passed";

  const lockApp = useEffectEvent(() => {
    if (isEnabled) {
      Keyboard.dismiss();
      startCheck();
    }
  });

  useEffect(() => {
    let backgroundTime: number | null = null;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") {
        backgroundTime = Date.now();
      } else if (state === "active" && backgroundTime !== null) {
        // A negative duration means that the phone's date was set back.
        const duration = Date.now() - backgroundTime;
        backgroundTime = null;
        if (duration < 0 || duration >= BACKGROUND_TIMEOUT_MS) {
          lockApp();
        }
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <>
      {/* A collapsable view would move the native screens to a new parent on each lock. */}
      <View aria-hidden={isLocked} collapsable={false} style={styles.content}>
        <AppLockContext value={isLocked}>{children}</AppLockContext>
      </View>
      {isLocked && (
        <LockScreen isChecking={status === "checking"} onUnlock={startCheck} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
