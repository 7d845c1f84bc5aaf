import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import type { ScreenProps } from "@/routes";
import { Logo } from "@/svgs/Logo";
import { WelcomeIllustration } from "@/svgs/WelcomeIllustration";
import { brandColors, spacing } from "@/theme";

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const heightFraction = useIsCompactHeight() ? 0.33 : 0.42;
  const illustrationSize = Math.min(
    width - 2 * spacing.edge,
    height * heightFraction,
  );
  const padding = {
    paddingTop: Math.max(insets.top, spacing.lg) + spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };

  return (
    <LinearGradient
      colors={[brandColors.cream, brandColors.marigold]}
      locations={[0.1, 1]}
      style={styles.fill}
    >
      {isFocused && <StatusBar style="dark" />}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, padding]}
      >
        <HStack gap="sm" justify="center">
          <Logo size={36} />
          <Text variant="amount" color="ink">
            canji
          </Text>
          <VStack justify="center" style={styles.about}>
            <TextButton
              label="About"
              color="ink"
              onPress={() => navigation.navigate("About")}
            />
          </VStack>
        </HStack>
        <VStack align="center" justify="space-evenly" style={styles.hero}>
          <WelcomeIllustration size={illustrationSize} />
          <VStack gap="md">
            <Text
              role="heading"
              variant="display"
              color="ink"
              align="center"
              style={styles.headline}
            >
              {"Crypto to Naira,\nin seconds"}
            </Text>
            <Text color="ink" align="center" style={styles.tagline}>
              Buy, swap, cash out and pay your bills from one wallet.
            </Text>
          </VStack>
        </VStack>
        <VStack gap="sm">
          <Button
            label="Create account"
            variant="brand"
            onPress={() => navigation.navigate("SignUp")}
          />
          <Button
            label="Sign in"
            variant="brandOutline"
            onPress={() => navigation.navigate("SignIn")}
          />
        </VStack>
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.edge },
  about: { position: "absolute", top: 0, right: 0, bottom: 0 },
  hero: { flexGrow: 1, paddingBottom: spacing.sm },
  headline: { fontSize: 40, lineHeight: 44 },
  tagline: { maxWidth: 300, alignSelf: "center" },
});
