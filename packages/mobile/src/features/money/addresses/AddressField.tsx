import { getStringAsync } from "expo-clipboard";
import type { PropsWithChildren } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { VStack, HStack } from "@/components/Stack";
import { TextField } from "@/components/TextField";
import { Touchable } from "@/components/Touchable";
import { useToast } from "@/hooks/useToast";
import { spacing, useColors } from "@/theme";

import { AddressCheckOutcome } from "./AddressCheckOutcome";
import { AddressText } from "./AddressText";
import { QrScanner } from "./QrScanner";
import type { Destination } from "./useDestination";
import { useQrScan } from "./useQrScan";

type AddressFieldProps = { label: string; destination: Destination };

/** An address that is typed, pasted or scanned. `children` are chips for other sources. */
export function AddressField({
  label,
  destination,
  children,
}: PropsWithChildren<AddressFieldProps>) {
  const { coin, text, check, changeText } = destination;
  const showToast = useToast();
  const scan = useQrScan(changeText);

  async function pasteAddress() {
    const clipboardText = (await getStringAsync()).trim();
    if (clipboardText) {
      changeText(clipboardText);
    } else {
      showToast("Copy an address first");
    }
  }

  return (
    <VStack gap="md">
      <VStack gap="sm">
        <TextField
          label={label}
          placeholder={`Paste or type the ${coin.asset.name} address`}
          value={text}
          error={check.errorMessage}
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          style={[
            styles.input,
            text === "" ? styles.emptyInput : styles.filledInput,
          ]}
          trailing={
            text !== "" && (
              <ClearButton
                isChecking={check.isChecking}
                onPress={() => changeText("")}
              />
            )
          }
          onChangeText={changeText}
        />
        <AddressCheckOutcome destination={destination} />
        <ExtractedAddress destination={destination} />
      </VStack>
      <HStack gap="sm" wraps>
        <Chip label="Paste" icon="clipboard" onPress={pasteAddress} />
        <Chip label="Scan" icon="camera" onPress={scan.openCamera} />
        {children}
      </HStack>
      <QrScanner scan={scan} hasAddress={check.result !== undefined} />
    </VStack>
  );
}

/** Shows the address that was taken from a message or URI. A look-alike warning shows it already. */
function ExtractedAddress({ destination }: { destination: Destination }) {
  const {
    text,
    check: { result },
  } = destination;
  return result?.lookalikeAddress === null &&
    result.address.length !== text.trim().length ? (
    <AddressText address={result.address} variant="label" />
  ) : null;
}

function ClearButton({
  isChecking,
  onPress,
}: {
  isChecking: boolean;
  onPress: () => void;
}) {
  const colors = useColors();
  return (
    <Touchable
      aria-label="Clear address"
      hitSlop={spacing.md}
      onPress={onPress}
    >
      {isChecking ? (
        <ActivityIndicator aria-hidden color={colors.textMuted} />
      ) : (
        <Icon name="closeCircleFilled" size={20} color="textMuted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 58, paddingVertical: 10 },
  // Inter would draw an x between digits as a multiplication sign.
  filledInput: { fontFamily: "System" },
  // A multiline input aligns to the top, so this centres its one-line placeholder.
  emptyInput: { paddingTop: 19, paddingBottom: 0 },
});
