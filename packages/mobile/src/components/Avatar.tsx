import { sizes } from "@/theme";
import {
  BANK_MONOGRAMS,
  BILLER_MONOGRAMS,
  BRAND_BACKGROUNDS,
  PERSON_BACKGROUNDS,
  type MonogramStyle,
  type Palette,
} from "@/theme/monograms";
import { getInitials, hasLetters } from "@/utils/formatText";

import { Circle, LetterBadge } from "./Badge";
import { Icon } from "./Icon";

type SizeProps = { size?: number };

/** Initials on a pastel that depends only on `name`. A masked phone number gets an icon. */
export function PersonAvatar({
  name,
  size = sizes.badge,
}: SizeProps & { name: string | null }) {
  if (!name || !hasLetters(name)) {
    // The last four digits are the same in every format of a phone number.
    const background = selectBackground(
      name?.slice(-4) ?? "",
      PERSON_BACKGROUNDS,
    );
    return (
      <Circle size={size} backgroundColor={background}>
        <Icon name="person" size={size / 2} color="ink" />
      </Circle>
    );
  }
  return (
    <LetterBadge
      letters={getInitials(name)}
      background={selectBackground(name, PERSON_BACKGROUNDS)}
      color="ink"
      size={size}
    />
  );
}

export function BankMonogram({
  bankName,
  size,
}: SizeProps & { bankName: string }) {
  return (
    <LetterBadge {...getBrandStyle(bankName, BANK_MONOGRAMS)} size={size} />
  );
}

export function BillerMonogram({
  providerName,
  size,
}: SizeProps & { providerName: string }) {
  return (
    <LetterBadge
      {...getBrandStyle(providerName, BILLER_MONOGRAMS)}
      size={size}
    />
  );
}

function getBrandStyle(
  name: string,
  monograms: Record<string, MonogramStyle>,
): MonogramStyle {
  const [firstWord = "", secondWord] = name.toLowerCase().split(" ");
  return (
    monograms[`${firstWord} ${secondWord}`] ??
    monograms[firstWord] ?? {
      letters: getInitials(name),
      background: selectBackground(name, BRAND_BACKGROUNDS),
    }
  );
}

function selectBackground(name: string, backgrounds: Palette): string {
  const hash = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return backgrounds[hash % backgrounds.length] ?? backgrounds[0];
}
