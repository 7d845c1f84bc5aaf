import {
  useDeleteAddressBookEntryMutation,
  useRenameAddressBookEntryMutation,
} from "@canji/api-client";
import { useEffect, useState } from "react";

import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { Screen } from "@/components/Screen";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToast } from "@/hooks/useToast";
import type { ScreenProps } from "@/navigation/routes";
import { ASSET_NAMES } from "@/utils/currencies";

import { LabelField, useLabelForm } from "./LabelField";
import { SavedAddressCard } from "./SavedAddressCard";

export function SavedAddressScreen({
  navigation,
  route,
}: ScreenProps<"SavedAddress">) {
  const { id: entryId, label, assetCode, address } = route.params.entry;
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { control, handleSubmit, reset, formState } = useLabelForm(label);
  const [renameEntry, renaming] = useRenameAddressBookEntryMutation();
  const [deleteEntry, deletion] = useDeleteAddressBookEntryMutation();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  const saveLabel = handleSubmit(async (addressBookEntryUpdate) => {
    const { data: entry } = await renameEntry({
      entryId,
      addressBookEntryUpdate,
    });
    if (entry) {
      navigation.setParams({ entry });
      reset({ label: entry.label });
      showToast("Name saved");
    }
  });
  const mainAction = formState.isDirty
    ? { label: "Save name", isLoading: renaming.isLoading, onPress: saveLabel }
    : {
        label: `Send ${ASSET_NAMES[assetCode]}`,
        onPress: () => navigation.push("Send", { assetCode, address }),
      };

  useEffect(() => {
    if (deletion.isSuccess) {
      navigation.goBack();
    }
  }, [deletion.isSuccess, navigation]);

  return (
    <Screen
      title="Saved address"
      footer={<Button {...mainAction} disabled={!isOnline} />}
    >
      <OfflineBanner />
      <SavedAddressCard entry={route.params.entry} />
      <LabelField control={control} />
      <ErrorBanner error={renaming.error} />
      <Button
        label="Delete address"
        icon="trash"
        variant="danger"
        size="small"
        disabled={!isOnline}
        onPress={() => setIsDeleteSheetOpen(true)}
      />
      <ConfirmActionSheet
        title="Delete this address?"
        message={`“${label}” will leave your address book. Your past sends stay in Activity.`}
        confirmLabel="Delete"
        isOpen={isDeleteSheetOpen}
        isLoading={deletion.isLoading}
        error={deletion.error}
        onConfirm={() => deleteEntry({ entryId })}
        onClose={() => setIsDeleteSheetOpen(false)}
      />
      <DiscardChangesSheet
        hasChanges={formState.isDirty && !deletion.isSuccess}
      />
    </Screen>
  );
}
