import type { AssetCode, PortfolioResponse } from "@canji/api-client";
import { getStringAsync } from "expo-clipboard";
import { useState } from "react";

import { IconButton } from "@/components/IconButton";
import { MenuGroup, MenuRow } from "@/components/Menu";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { ListSkeleton } from "@/components/Skeleton";
import { TextButton } from "@/components/TextButton";
import { getDefaultCoin } from "@/features/money/addresses/coins";
import { QrScanner } from "@/features/money/addresses/QrScanner";
import { useQrScan } from "@/features/money/addresses/useQrScan";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import { usePaymentBlocker } from "@/features/money/payments/usePaymentBlocker";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useOpenLink } from "@/hooks/useOpenLink";
import { useToast } from "@/hooks/useToast";
import { findLinkRoute } from "@/routes/links";

import { FrequentPayees, FrequentPayeesSkeleton } from "./FrequentPayees";
import { PayeeResults } from "./PayeeResults";
import { PayeeSections } from "./PayeeSections";
import { useOpenPayee, usePayees } from "./usePayees";

type SendStartProps = {
  portfolio: PortfolioResponse;
  assetCode: AssetCode | undefined;
};

/** One field for any payee, above the payees that the user already knows. */
export function SendStart({ portfolio, assetCode }: SendStartProps) {
  const blocker = usePaymentBlocker();
  const showToast = useToast();
  const openLink = useOpenLink();
  const openPayee = useOpenPayee(assetCode);
  const query = usePayees();
  const [text, setText] = useState("");
  const scan = useQrScan(acceptText);
  const isEmpty = text.trim() === "";

  function acceptText(newText: string) {
    const linkRoute = findLinkRoute(newText);
    if (linkRoute) {
      openLink(linkRoute);
    } else {
      // A one-line field would join the numbers of two lines.
      setText(newText.trim().replace(/\s*\n\s*/g, ", "));
    }
  }

  async function pasteText() {
    const clipboardText = await getStringAsync();
    if (clipboardText.trim() === "") {
      showToast("Copy a number, address or link first");
    } else {
      acceptText(clipboardText);
    }
  }

  return (
    <Screen
      title="Send"
      headerAction={
        <IconButton
          icon="camera"
          label="Scan a QR code"
          onPress={scan.openCamera}
        />
      }
    >
      <PaymentBlockerBanner blocker={blocker} />
      <SearchField
        label="Name, number or address"
        value={text}
        emptyAction={<TextButton label="Paste" onPress={pasteText} />}
        onChangeText={setText}
      />
      <QrScanner scan={scan} hasAddress={!isEmpty} />
      {isEmpty ? (
        <>
          {query.isLoading && <FrequentPayeesSkeleton />}
          <FrequentPayees payees={query.data ?? []} onSelect={openPayee} />
          <DestinationMenu portfolio={portfolio} assetCode={assetCode} />
          <QueryView
            query={query}
            subject="your recent payees"
            isInline
            skeleton={<ListSkeleton rowCount={3} />}
          >
            {(payees) => <PayeeSections payees={payees} onSelect={openPayee} />}
          </QueryView>
        </>
      ) : (
        <PayeeResults
          text={text}
          assetCode={assetCode}
          payees={query.data ?? []}
          onSelect={openPayee}
        />
      )}
    </Screen>
  );
}

function DestinationMenu({ portfolio, assetCode }: SendStartProps) {
  const navigation = useAppNavigation();
  return (
    <MenuGroup>
      <MenuRow
        icon="people"
        label="To a Canji user"
        value="Instant"
        onPress={() => navigation.navigate("Transfer", { assetCode })}
      />
      <MenuRow
        icon="creditCard"
        label="To a bank account"
        value="No fee"
        onPress={() =>
          navigation.navigate("AddBankAccount", {
            isForWithdrawal: true,
            sourceAsset: assetCode,
          })
        }
      />
      <MenuRow
        icon="send"
        label="To a coin wallet"
        value="No fee"
        onPress={() =>
          navigation.push("Send", { assetCode: getDefaultCoin(portfolio) })
        }
      />
    </MenuGroup>
  );
}
