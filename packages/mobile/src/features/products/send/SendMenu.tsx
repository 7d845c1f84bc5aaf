import type { AssetCode, PortfolioResponse } from "@canji/api-client";

import { MenuGroup, MenuRow } from "@/components/Menu";
import { Screen } from "@/components/Screen";
import { VStack, HStack } from "@/components/Stack";
import { Tile } from "@/components/Tile";
import { getDefaultCoin } from "@/features/money/addresses/coins";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import { usePaymentBlocker } from "@/features/money/payments/usePaymentBlocker";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { RecentRecipients } from "./RecentRecipients";
import { SavedAddresses } from "./SavedAddresses";

export function SendMenu({
  portfolio,
  assetCode,
}: {
  portfolio: PortfolioResponse;
  assetCode?: AssetCode;
}) {
  const navigation = useAppNavigation();
  const blocker = usePaymentBlocker();
  return (
    <Screen title="Send" gap="edge">
      <PaymentBlockerBanner blocker={blocker} />
      <VStack gap="md">
        <HStack gap="md">
          <Tile
            icon="people"
            title="Canji user"
            subtitle="By phone number, instant and free"
            background="linkBackground"
            onPress={() => navigation.navigate("Transfer", { assetCode })}
          />
          <Tile
            icon="send"
            title="Any wallet"
            subtitle="By coin address, with no fee"
            background="accentBackground"
            onPress={() =>
              navigation.push("Send", { assetCode: getDefaultCoin(portfolio) })
            }
          />
        </HStack>
        <MenuGroup>
          <MenuRow
            icon="creditCard"
            label="To a bank account"
            onPress={() =>
              navigation.navigate("Withdraw", { sourceAsset: assetCode })
            }
          />
        </MenuGroup>
      </VStack>
      <RecentRecipients assetCode={assetCode} />
      <SavedAddresses />
    </Screen>
  );
}
