import type { AssetCode } from "@canji/api-client";

import { IconBadge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { InlineEmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { VStack } from "@/components/Stack";
import { useOpenLink } from "@/hooks/useOpenLink";
import { findLinkRoute } from "@/routes/links";

import { searchPayees } from "./describePayee";
import { NewAccountRow, NewAddressRows, NewPersonRow } from "./NewPayeeRows";
import { PayeeRows, type PayeeListProps } from "./PayeeRows";
import { parsePayeeText } from "./payeeText";

// The server reads no more than the largest QR code holds.
const MAX_TEXT_LENGTH = 4_296;
const MAX_MATCH_COUNT = 20;

type PayeeResultsProps = PayeeListProps & {
  text: string;
  assetCode: AssetCode | undefined;
};

/** The known payees that match `text`, and then each new one that it can name. */
export function PayeeResults({
  text,
  assetCode,
  payees,
  onSelect,
}: PayeeResultsProps) {
  const openLink = useOpenLink();
  if (text.length > MAX_TEXT_LENGTH) {
    return (
      <Banner
        tone="danger"
        message="That’s too much text. Paste only the number, address or link."
      />
    );
  }
  const linkRoute = findLinkRoute(text);
  if (linkRoute) {
    return (
      <ListRow
        leading={<IconBadge icon="globe" />}
        title="Open this Canji link"
        subtitle="Opening it pays nothing"
        hasChevron
        onPress={() => openLink(linkRoute)}
      />
    );
  }

  const matches = searchPayees(payees, text).slice(0, MAX_MATCH_COUNT);
  const { hasAddress, phones, accountNumbers } = parsePayeeText(text);
  const newPhones = phones.filter(
    (phone) =>
      !matches.some(
        ({ destination }) =>
          destination.kind === "person" && destination.phone === phone,
      ),
  );
  if (!hasAddress && [...matches, ...phones, ...accountNumbers].length === 0) {
    return <InlineEmptyState symbol="search" {...describeNoMatch(text)} />;
  }
  return (
    <VStack>
      <PayeeRows payees={matches} onSelect={onSelect} />
      {newPhones.map((phone) => (
        <NewPersonRow key={phone} phone={phone} assetCode={assetCode} />
      ))}
      {accountNumbers.map((accountNumber) => (
        <NewAccountRow
          key={accountNumber}
          accountNumber={accountNumber}
          text={text}
          assetCode={assetCode}
        />
      ))}
      {hasAddress && <NewAddressRows text={text} />}
    </VStack>
  );
}

function describeNoMatch(text: string) {
  if (/^[\d\s+()-]+$/.test(text)) {
    return {
      title: "Not a phone or account number yet",
      message: `An account number has 10 digits and a phone number has 11. This has ${text.replace(/\D/g, "").length}.`,
    };
  }
  if (text.includes("://")) {
    return {
      title: "Canji can’t pay that link",
      message: "Ask them for a Canji request link or an account number.",
    };
  }
  return {
    title: "No recent payee by that name",
    message:
      "For someone new, enter their phone number, account number or coin address.",
  };
}
