import { useState } from "react";

import { Button } from "@/components/Button";
import { AmountRow } from "@/components/DetailList";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { MenuGroup, MenuRow } from "@/components/Menu";
import { Screen } from "@/components/Screen";
import { VStack } from "@/components/Stack";
import { AddressBookPicker } from "@/features/money/addressBook/AddressBookPicker";
import { AddressField } from "@/features/money/addresses/AddressField";
import { CoinField } from "@/features/money/addresses/CoinField";
import { NetworkField } from "@/features/money/addresses/NetworkField";
import { AmountField } from "@/features/money/amounts/AmountField";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import { usePaymentBlocker } from "@/features/money/payments/usePaymentBlocker";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { ConfirmSendSheet, NetworkFeeRow } from "./ConfirmSendSheet";
import {
  useSendForm,
  type SendForm,
  type SendFormOptions,
} from "./useSendForm";

export function SendCoinForm(options: SendFormOptions) {
  const navigation = useAppNavigation();
  const form = useSendForm(options);
  const [isReviewing, setIsReviewing] = useState(false);
  const { destination } = form;
  const { coin } = destination;
  const blocker = usePaymentBlocker(form.requirements);

  return (
    <Screen
      title={`Send ${coin.asset.name}`}
      footer={
        <>
          <PaymentBlockerBanner blocker={blocker} />
          <Button
            label="Confirm"
            disabled={blocker !== undefined || !form.isValid}
            onPress={() => setIsReviewing(true)}
          />
        </>
      }
    >
      <CoinField
        portfolio={options.catalogue.portfolio}
        destination={destination}
      />
      <AddressField label="To" destination={destination}>
        <AddressBookPicker coin={coin} onSelect={destination.selectEntry} />
      </AddressField>
      <NetworkField destination={destination} />
      <AmountField
        entry={form.entry}
        maximum={form.maximum}
        error={form.amountError}
      />
      <SendTerms form={form} />
      {destination.text === "" && (
        <MenuGroup>
          <MenuRow
            icon="people"
            label="Send to a Canji user by phone"
            onPress={() =>
              navigation.navigate("Transfer", { assetCode: coin.assetCode })
            }
          />
        </MenuGroup>
      )}
      <ConfirmSendSheet
        form={form}
        isOpen={isReviewing}
        onClose={() => setIsReviewing(false)}
      />
      <DiscardChangesSheet hasChanges={form.hasChanges} />
    </Screen>
  );
}

function SendTerms({ form }: { form: SendForm }) {
  const { coin, network, check } = form.destination;
  const { assetCode } = coin;
  return (
    <VStack gap="sm">
      {check.requestedAmount !== undefined && (
        <AmountRow
          label="They asked for"
          amount={check.requestedAmount}
          code={assetCode}
          isAlwaysVisible
        />
      )}
      <AmountRow label="Available" amount={coin.available} code={assetCode} />
      {network && (
        <AmountRow
          label="Minimum"
          amount={network.minimumSend}
          code={assetCode}
          isAlwaysVisible
        />
      )}
      <NetworkFeeRow assetCode={assetCode} />
    </VStack>
  );
}
