import { useState } from "react";

import { Button } from "@/components/Button";
import { AmountRow } from "@/components/DetailList";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { MenuGroup, MenuRow } from "@/components/Menu";
import { Screen } from "@/components/Screen";
import { VStack } from "@/components/Stack";
import { AddressBookPicker } from "@/features/money/addressBook/AddressBookPicker";
import { AddressField } from "@/features/money/addresses/AddressField";
import { getNetwork } from "@/features/money/addresses/coins";
import { NetworkField } from "@/features/money/addresses/NetworkField";
import { AmountField } from "@/features/money/amounts/AmountField";
import { usePauseMessage } from "@/features/money/pauses/usePauseMessage";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import { usePaymentBlocker } from "@/features/money/payments/usePaymentBlocker";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { ConfirmSendSheet, NetworkFeeRow } from "./ConfirmSendSheet";
import { useSendForm, type SendFormOptions } from "./useSendForm";

export function SendCoinForm(options: SendFormOptions) {
  const navigation = useAppNavigation();
  const form = useSendForm(options);
  const [isReviewing, setIsReviewing] = useState(false);
  const { coin, entry, addressCheck } = form;
  const { assetCode } = coin;
  const requirements = {
    assetCodes: [assetCode],
    unavailableMessage: usePauseMessage({ rail: getNetwork(coin) }),
  };
  const blocker = usePaymentBlocker(requirements);

  return (
    <Screen
      title={`Send ${coin.asset.name}`}
      footer={
        <Button
          label="Confirm"
          disabled={blocker !== undefined || !form.isValid}
          onPress={() => setIsReviewing(true)}
        />
      }
    >
      <PaymentBlockerBanner blocker={blocker} />
      <NetworkField
        portfolio={options.portfolio}
        coin={coin}
        onSelect={form.setAssetCode}
      />
      <AddressField
        label="To"
        text={form.addressText}
        check={addressCheck}
        onChangeText={form.setAddressText}
      >
        <AddressBookPicker coin={coin} onSelect={form.setAddressText} />
      </AddressField>
      <AmountField
        entry={entry}
        maximum={form.maximum}
        error={form.amountError}
      />
      <VStack gap="sm">
        <AmountRow label="Available" amount={coin.available} code={assetCode} />
        <AmountRow
          label="Minimum"
          amount={form.minimum}
          code={assetCode}
          isAlwaysVisible
        />
        <NetworkFeeRow assetCode={assetCode} />
      </VStack>
      {form.addressText === "" && (
        <MenuGroup>
          <MenuRow
            icon="people"
            label="Send to a Canji user by phone"
            onPress={() => navigation.navigate("Transfer", { assetCode })}
          />
        </MenuGroup>
      )}
      {addressCheck.result && (
        <ConfirmSendSheet
          isOpen={isReviewing}
          entry={entry}
          destination={addressCheck.result}
          requirements={requirements}
          onClose={() => setIsReviewing(false)}
        />
      )}
      <DiscardChangesSheet hasChanges={form.hasChanges && !isReviewing} />
    </Screen>
  );
}
