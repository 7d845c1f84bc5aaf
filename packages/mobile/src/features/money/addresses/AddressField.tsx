import { getStringAsync } from "expo-clipboard";
import type { PropsWithChildren } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { ErrorBanner } from "@/components/Banner";
import { Chip } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { Touchable } from "@/components/Touchable";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useToast } from "@/hooks/useToast";
import { spacing, useColors } from "@/theme";

import { LookalikeBanner } from "./LookalikeBanner";
import { QrScanner } from "./QrScanner";
import type { AddressCheck } from "./useAddressCheck";
import { useQrScan } from "./useQrScan";

type AddressFieldProps = {
  label: string;
  text: string;
  check: AddressCheck;
  onChangeText: (text: string) => void;
};

/** An address that is typed, pasted or scanned. `children` are chips for other sources. */
export function AddressField({
  label,
  text,
  check,
  onChangeText,
  children,
}: PropsWithChildren<AddressFieldProps>) {
  const showToast = useToast();
  const scan = useQrScan(onChangeText);

  async function pasteAddress() {
    const clipboardText = (await getStringAsync()).trim();
    if (clipboardText) {
      onChangeText(clipboardText);
    } else {
      showToast("Copy an address first");
    }
  }

  return (
    <VStack gap="md">
      <VStack gap="sm">
        <TextField
          label={label}
          placeholder={`Paste or type the ${check.networkName} address`}
          value={text}
          error={check.refusalMessage}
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
                onPress={() => onChangeText("")}
              />
            )
          }
          onChangeText={onChangeText}
        />
        <CheckOutcome check={check} />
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

function CheckOutcome({
  check: { networkName, result, requestError, retryCheck },
}: {
  check: AddressCheck;
}) {
  if (!result) {
    return (
      <ErrorBanner
        error={requestError}
        action={{ label: "Try again", onPress: retryCheck }}
      />
    );
  }
  if (result.lookalikeLabel) {
    return <LookalikeBanner result={result} />;
  }
  return (
    <AcceptedCaption
      message={
        result.savedLabel
          ? `Saved as “${result.savedLabel}”`
          : `Valid ${networkName} address`
      }
    />
  );
}

function AcceptedCaption({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <HStack gap="xs">
      <Icon name="checkCircle" size={16} color="success" />
      <Text
        variant="caption"
        color="success"
        numberOfLines={1}
        style={styles.caption}
      >
        {message}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 58, paddingVertical: 10 },
  // Inter would draw an x between digits as a multiplication sign.
  filledInput: { fontFamily: "System" },
  // A multiline input aligns to the top, so this centres its one-line placeholder.
  emptyInput: { paddingTop: 19, paddingBottom: 0 },
  caption: { flex: 1 },
});
