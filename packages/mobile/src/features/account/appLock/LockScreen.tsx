import { StatusBar } from "expo-status-bar";
import { BackHandler, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useSignOut } from "@/features/account/sessions/useSignOut";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { Logo } from "@/svgs/Logo";
import { RingMotif } from "@/svgs/RingMotif";
import { brandColors, spacing } from "@/theme";

export function LockScreen({
  isChecking,
  onUnlock,
}: {
  isChecking: boolean;
  onUnlock: () => void;
}) {
  const signOut = useSignOut();
  // Back would otherwise close the hidden screens and sheets.
  useAndroidBack(() => BackHandler.exitApp());

  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, styles.screen]}>
      <StatusBar style="light" />
      <RingMotif
        size={300}
        color={brandColors.onHeaderMuted}
        style={styles.motif}
      />
      <VStack flex={1} align="center" justify="center" gap="sm">
        <Logo size={140} />
        {!isChecking && (
          <>
            <Text role="heading" variant="title" color="white" align="center">
              Canji is locked
            </Text>
            <Text color="onHeaderMuted" align="center">
              Use your fingerprint, face or screen lock.
            </Text>
          </>
        )}
      </VStack>
      {!isChecking && (
        <VStack gap="sm">
          <Button label="Unlock" variant="accent" onPress={onUnlock} />
          <Button label="Sign out" variant="onHeader" onPress={signOut} />
        </VStack>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {
    padding: spacing.edge,
    overflow: "hidden",
    backgroundColor: brandColors.header,
  },
  // The rings end above the logo on the smallest phone, because its opaque tile would cut them.
  motif: { top: -130, right: -130 },
});
