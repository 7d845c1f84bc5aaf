import { useUpdateProfileMutation } from "@canji/api-client";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { ScreenIntro } from "@/components/ScreenIntro";
import { VStack } from "@/components/Stack";
import { BASE_CURRENCY_OPTIONS } from "@/features/account/baseCurrency/BaseCurrencySheet";
import { useSignOut } from "@/features/account/sessions/useSignOut";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/routes";
import { radii, useColors } from "@/theme";

import { StepIndicator } from "./StepIndicator";

export function CurrencyScreen({
  navigation,
}: ScreenProps<"OnboardingCurrency">) {
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const [baseCurrency, setBaseCurrency] = useState(useProfile().baseCurrency);
  const [isLeaving, setIsLeaving] = useState(false);
  const [updateProfile, { isLoading, error }] = useUpdateProfileMutation();

  async function saveCurrency() {
    const { data } = await updateProfile({ profileUpdate: { baseCurrency } });
    if (data) {
      navigation.navigate("PhoneCode");
    }
  }

  return (
    <Screen
      title={<StepIndicator step="currency" />}
      onBack={() => setIsLeaving(true)}
      footer={
        <>
          <ErrorBanner error={error} />
          <OfflineBanner message="Reconnect to continue." />
          <Button
            label="Continue"
            disabled={!isOnline}
            isLoading={isLoading}
            onPress={saveCurrency}
          />
        </>
      }
    >
      <ScreenIntro
        title="Choose your currency"
        message="Your code is on its way. Meanwhile, pick how you’d like to see your money."
      />
      <VStack role="radiogroup" aria-label="Base currency" gap="sm">
        {BASE_CURRENCY_OPTIONS.map((option) => (
          <CurrencyOption
            key={option.value}
            option={option}
            isChecked={option.value === baseCurrency}
            onPress={() => setBaseCurrency(option.value)}
          />
        ))}
      </VStack>
      <ConfirmActionSheet
        isOpen={isLeaving}
        onClose={() => setIsLeaving(false)}
        title="Leave sign-up?"
        message="Your account isn’t ready yet. You can start again at any time."
        confirmLabel="Leave sign-up"
        onConfirm={signOut}
      />
    </Screen>
  );
}

type CurrencyOptionProps = {
  option: (typeof BASE_CURRENCY_OPTIONS)[number];
  isChecked: boolean;
  onPress: () => void;
};

function CurrencyOption({ option, isChecked, onPress }: CurrencyOptionProps) {
  const colors = useColors();
  const optionColors = isChecked
    ? { borderColor: colors.link, backgroundColor: colors.linkBackground }
    : { borderColor: colors.border };
  return (
    <View style={[styles.option, optionColors]}>
      <ListRow
        {...option}
        isChecked={isChecked}
        accessory={
          isChecked && <Icon name="checkCircleFilled" size={24} color="link" />
        }
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: 14, borderWidth: 1.5, borderRadius: radii.card },
});
