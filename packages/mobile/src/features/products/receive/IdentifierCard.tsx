import { StyleSheet, View } from "react-native";

import { FittedText } from "@/components/FittedText";
import { Icon } from "@/components/Icon";
import { QrCard } from "@/components/QrCard";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useCopyText } from "@/hooks/useCopyText";
import { spacing } from "@/theme";

const ICON_SIZE = 20;
const ICON_WIDTH = ICON_SIZE + spacing.sm;

type IdentifierCardProps = {
  /** Names the identifier: "Account number". */
  label: string;
  codeValue: string;
  text: string;
  copyValue: string;
  caption: string;
};

/** What a sender needs, as a QR code and as text that a press copies. */
export function IdentifierCard({
  label,
  codeValue,
  text,
  copyValue,
  caption,
}: IdentifierCardProps) {
  const copyText = useCopyText();
  return (
    <QrCard label={`${label} QR code`} value={codeValue}>
      <Touchable
        accessibilityHint={`Copies the ${label.toLowerCase()}`}
        onPress={() => copyText(label, copyValue)}
      >
        <View style={styles.identifier}>
          <FittedText
            text={text}
            variant="amount"
            color="white"
            align="center"
            trailing={
              <View style={styles.icon}>
                <Icon name="copy" size={ICON_SIZE} color="onHeaderMuted" />
              </View>
            }
          />
        </View>
        <Text variant="caption" color="onHeaderMuted" align="center">
          {caption}
        </Text>
      </Touchable>
    </QrCard>
  );
}

const styles = StyleSheet.create({
  // FittedText can fill its whole width, so the icon extends into the padding.
  identifier: { paddingRight: ICON_WIDTH },
  icon: { marginLeft: spacing.sm, marginRight: -ICON_WIDTH },
});
