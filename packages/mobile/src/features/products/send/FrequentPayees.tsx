import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PersonAvatar } from "@/components/Avatar";
import { IconBadge } from "@/components/Badge";
import { MenuGroup, MenuRow } from "@/components/Menu";
import { Sheet } from "@/components/Sheet";
import { Skeleton } from "@/components/Skeleton";
import { HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { maxFontScales, textVariants } from "@/theme";
import { hasLetters, maskNumber } from "@/utils/formatText";

import { describePayee } from "./describePayee";
import type { PayeeListProps } from "./PayeeRows";

const MAX_PAYEE_COUNT = 4;
const AVATAR_SIZE = 52;
const LABEL_GAP = 6;

/** The people and bank accounts that the user pays most often. */
export function FrequentPayees({ payees, onSelect }: PayeeListProps) {
  const frequentPayees = payees
    .filter(
      ({ destination: { kind } }) =>
        kind === "person" || kind === "bank_account",
    )
    .sort(
      (first, second) => second.recentPaymentCount - first.recentPaymentCount,
    )
    .slice(0, MAX_PAYEE_COUNT);
  if (frequentPayees.length === 0) {
    return null;
  }
  const titles = payees.map((payee) => describePayee(payee).title);

  return (
    <HStack align="flex-start" style={styles.row}>
      {frequentPayees.map((payee) => {
        const { destination } = payee;
        const { title, subtitle } = describePayee(payee);
        // One holder's accounts would otherwise look the same.
        const showsBank =
          destination.kind === "bank_account" &&
          titles.indexOf(title) !== titles.lastIndexOf(title);
        return (
          <AvatarButton
            key={payee.counterpartyId}
            avatar={<PersonAvatar name={title} size={AVATAR_SIZE} />}
            label={showsBank ? destination.bankName : shortenName(title)}
            accessibilityLabel={`Pay ${title}, ${subtitle}`}
            onPress={() => onSelect(payee)}
          />
        );
      })}
      <NewPayeeButton />
    </HStack>
  );
}

/** Has the height of the row, so that the menu under it stays in place. */
export function FrequentPayeesSkeleton() {
  return (
    <HStack style={styles.row}>
      {Array.from({ length: MAX_PAYEE_COUNT + 1 }, (_, index) => (
        <View key={index} style={styles.button}>
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />
          <Skeleton width={40} height={textVariants.label.lineHeight} />
        </View>
      ))}
    </HStack>
  );
}

function NewPayeeButton() {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openForm(routeName: "AddBankAccount" | "AddAddress") {
    setIsOpen(false);
    navigation.navigate(routeName);
  }

  return (
    <>
      <AvatarButton
        avatar={<IconBadge icon="personAdd" size={AVATAR_SIZE} />}
        label="New"
        accessibilityLabel="New payee"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Save for later"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <MenuGroup>
          <MenuRow
            icon="creditCard"
            label="Bank account"
            onPress={() => openForm("AddBankAccount")}
          />
          <MenuRow
            icon="book"
            label="Coin address"
            onPress={() => openForm("AddAddress")}
          />
        </MenuGroup>
      </Sheet>
    </>
  );
}

type AvatarButtonProps = {
  avatar: ReactNode;
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
};

function AvatarButton({
  avatar,
  label,
  accessibilityLabel,
  onPress,
}: AvatarButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    >
      {avatar}
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.inline}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** "Tunde A." gives "Tunde", and a phone number gives "··4567". */
function shortenName(name: string): string {
  return hasLetters(name) ? name.replace(/\s.*/, "") : maskNumber(name);
}

const styles = StyleSheet.create({
  // The negative margin aligns the outer avatars with the edges of the field above.
  row: { marginHorizontal: -6 },
  button: {
    width: `${100 / (MAX_PAYEE_COUNT + 1)}%`,
    alignItems: "center",
    gap: LABEL_GAP,
  },
});
