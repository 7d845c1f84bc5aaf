import {
  useCreateAddressBookEntryMutation,
  type PortfolioResponse,
} from "@canji/api-client";
import { useEffect, useState } from "react";

import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { PortfolioGate } from "@/components/PortfolioGate";
import { Screen } from "@/components/Screen";
import { AddressField } from "@/features/money/addresses/AddressField";
import { getDefaultCoin, getNetwork } from "@/features/money/addresses/coins";
import { NetworkField } from "@/features/money/addresses/NetworkField";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getBalance } from "@/hooks/usePortfolio";
import { useToast } from "@/hooks/useToast";
import type { RootParamList, ScreenProps } from "@/routes";

import { LabelField, useLabelForm } from "./LabelField";
import { useNewAddressCheck } from "./useNewAddressCheck";

export function AddAddressScreen({ route }: ScreenProps<"AddAddress">) {
  return (
    <PortfolioGate title="Add address">
      {(portfolio) => (
        <AddAddressForm portfolio={portfolio} {...route.params} />
      )}
    </PortfolioGate>
  );
}

function AddAddressForm({
  portfolio,
  assetCode: initialAsset = getDefaultCoin(portfolio),
  address: initialAddress = "",
}: RootParamList["AddAddress"] & { portfolio: PortfolioResponse }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [assetCode, setAssetCode] = useState(initialAsset);
  const [address, setAddress] = useState(initialAddress);
  const coin = getBalance(portfolio, assetCode);
  const { control, handleSubmit, formState } = useLabelForm("");
  const [createEntry, { isLoading, isSuccess, error }] =
    useCreateAddressBookEntryMutation();
  const check = useNewAddressCheck(coin, address, isLoading || isSuccess);
  const hasChanges = formState.isDirty || address !== initialAddress;
  const saveEntry = handleSubmit(({ label }) =>
    createEntry({
      addressBookEntryRequest: {
        label,
        assetCode,
        network: getNetwork(coin),
        address,
      },
    }),
  );

  useEffect(() => {
    if (isSuccess) {
      showToast("Address saved");
      navigation.goBack();
    }
  }, [isSuccess, navigation, showToast]);

  return (
    <Screen
      title="Add address"
      footer={
        <Button
          label="Save address"
          disabled={!isOnline || !check.result}
          isLoading={isLoading}
          onPress={saveEntry}
        />
      }
    >
      <OfflineBanner message="We’ll check the address when you reconnect." />
      <NetworkField portfolio={portfolio} coin={coin} onSelect={setAssetCode} />
      <AddressField
        label="Address"
        text={address}
        check={check}
        onChangeText={setAddress}
      />
      <LabelField control={control} />
      <ErrorBanner error={error} />
      <DiscardChangesSheet hasChanges={hasChanges && !isSuccess} />
    </Screen>
  );
}
