import { useCreateAddressBookEntryMutation } from "@canji/api-client";
import { useEffect } from "react";
import { shallowEqual } from "react-redux";

import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { Screen } from "@/components/Screen";
import { AddressField } from "@/features/money/addresses/AddressField";
import { CoinField } from "@/features/money/addresses/CoinField";
import { getDefaultCoin } from "@/features/money/addresses/coins";
import {
  CoinsGate,
  type CoinCatalogue,
} from "@/features/money/addresses/CoinsGate";
import { NetworkField } from "@/features/money/addresses/NetworkField";
import { useDestination } from "@/features/money/addresses/useDestination";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToast } from "@/hooks/useToast";
import type { RootParamList, ScreenProps } from "@/routes";

import { LabelField, useLabelForm } from "./LabelField";
import { useUnsavedDestination } from "./useUnsavedDestination";

export function AddAddressScreen({ route }: ScreenProps<"AddAddress">) {
  return (
    <CoinsGate title="Add address">
      {(catalogue) => (
        <AddAddressForm catalogue={catalogue} {...route.params} />
      )}
    </CoinsGate>
  );
}

function AddAddressForm({
  catalogue,
  assetCode = getDefaultCoin(catalogue.portfolio),
  address = "",
  network,
}: RootParamList["AddAddress"] & { catalogue: CoinCatalogue }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { control, handleSubmit, formState } = useLabelForm("");
  const [createEntry, { isLoading, isSuccess, error, originalArgs }] =
    useCreateAddressBookEntryMutation();
  const destination = useUnsavedDestination(
    useDestination(catalogue, { assetCode, address, network }),
    isLoading || isSuccess,
  );
  const target = destination.network && {
    assetCode: destination.coin.assetCode,
    network: destination.network.network,
    address: destination.text,
  };
  const lastRequest = originalArgs?.addressBookEntryRequest;
  const isErrorCurrent = shallowEqual(lastRequest, {
    ...target,
    label: lastRequest?.label,
  });
  const hasChanges = formState.isDirty || destination.text !== address;
  const saveEntry = handleSubmit(
    ({ label }) =>
      target && createEntry({ addressBookEntryRequest: { ...target, label } }),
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
          disabled={!isOnline || !destination.isComplete}
          isLoading={isLoading}
          onPress={saveEntry}
        />
      }
    >
      <OfflineBanner message="We’ll check the address when you reconnect." />
      <CoinField portfolio={catalogue.portfolio} destination={destination} />
      <AddressField label="Address" destination={destination} />
      <NetworkField destination={destination} />
      <LabelField control={control} />
      {isErrorCurrent && <ErrorBanner error={error} />}
      <DiscardChangesSheet hasChanges={hasChanges && !isSuccess} />
    </Screen>
  );
}
