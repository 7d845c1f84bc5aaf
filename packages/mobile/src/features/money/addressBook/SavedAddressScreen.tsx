import { useRenameAddressBookEntryMutation } from "@canji/api-client";
import { useEffect, useState } from "react";

import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { Screen } from "@/components/Screen";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToast } from "@/hooks/useToast";
import type { ScreenProps } from "@/routes";
import { getAssetName } from "@/utils/currencies";

import { DeleteAddressButton } from "./DeleteAddressButton";
import { LabelField, useLabelForm } from "./LabelField";
import { SavedAddressCard } from "./SavedAddressCard";

export function SavedAddressScreen({
  navigation,
  route,
}: ScreenProps<"SavedAddress">) {
  const { entry } = route.params;
  const { id: entryId, assetCode, address, network } = entry;
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { control, handleSubmit, reset, formState } = useLabelForm(entry.label);
  const [renameEntry, { isLoading, error }] =
    useRenameAddressBookEntryMutation();
  const [isDeleted, setIsDeleted] = useState(false);

  const saveLabel = handleSubmit(async (addressBookEntryUpdate) => {
    const { data } = await renameEntry({ entryId, addressBookEntryUpdate });
    if (data) {
      navigation.setParams({ entry: data });
      reset({ label: data.label });
      showToast("Name saved");
    }
  });
  const mainAction = formState.isDirty
    ? { label: "Save name", isLoading, onPress: saveLabel }
    : {
        label: `Send ${getAssetName(assetCode)}`,
        onPress: () => navigation.push("Send", { assetCode, address, network }),
      };

  useEffect(() => {
    if (isDeleted) {
      showToast("Address deleted");
      navigation.goBack();
    }
  }, [isDeleted, navigation, showToast]);

  return (
    <Screen
      title="Saved address"
      footer={<Button {...mainAction} disabled={!isOnline} />}
    >
      <OfflineBanner />
      <SavedAddressCard entry={entry} />
      <LabelField control={control} />
      <ErrorBanner error={error} />
      <DeleteAddressButton entry={entry} onDeleted={() => setIsDeleted(true)} />
      <DiscardChangesSheet hasChanges={formState.isDirty && !isDeleted} />
    </Screen>
  );
}
