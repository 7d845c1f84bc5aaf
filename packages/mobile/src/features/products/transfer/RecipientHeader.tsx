import { StyleSheet } from "react-native";

import { PersonAvatar } from "@/components/Avatar";
import { IconBadge } from "@/components/Badge";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { sizes, spacing } from "@/theme";
import { formatFrequency, joinParts } from "@/utils/formatText";
import { formatContactPhone } from "@/utils/phone";

import type { TransferForm } from "./useTransferForm";

/** Names who is paid or asked. A press changes them. */
export function RecipientHeader({ form }: { form: TransferForm }) {
  const isCompact = useIsCompactHeight();
  const size = isCompact ? sizes.badge : 64;
  const { title, caption } = describeRecipient(form);

  return (
    <Touchable
      accessibilityHint="Changes the person"
      onPress={() => form.setIsChoosingRecipient(true)}
      style={[styles.header, isCompact && styles.row]}
    >
      {form.isLink ? (
        <IconBadge icon="link" size={size} />
      ) : (
        <PersonAvatar name={title} size={size} />
      )}
      <VStack align={isCompact ? "flex-start" : "center"} style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color={form.isLink ? "link" : "textMuted"}>
          {caption}
        </Text>
      </VStack>
    </Touchable>
  );
}

function describeRecipient({ isLink, phoneText, lookup }: TransferForm) {
  if (isLink) {
    return { title: "Anyone with the link", caption: "Ask one person instead" };
  }
  if (!lookup.recipient) {
    return { title: phoneText, caption: "Checking this number…" };
  }
  const { phone, nickname, displayName, hasVerifiedName, paymentCount } =
    lookup.recipient;
  const history = paymentCount
    ? `paid ${formatFrequency(paymentCount).toLowerCase()}`
    : "never paid";
  const name = nickname ?? (hasVerifiedName ? displayName : null);
  return name
    ? { title: name, caption: joinParts(formatContactPhone(phone), history) }
    : {
        title: formatContactPhone(phone),
        caption: joinParts("No verified name", history),
      };
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  row: { flexDirection: "row" },
  labels: { flexShrink: 1, maxWidth: "100%" },
});
