import {
  useDeleteAddressBookEntryMutation,
  type AddressBookEntryResponse,
} from "@canji/api-client";
import { useState } from "react";

import { Button } from "@/components/Button";
import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { useIsOnline } from "@/hooks/useIsOnline";

type DeleteAddressButtonProps = {
  entry: AddressBookEntryResponse;
  onDeleted: () => void;
};

export function DeleteAddressButton({
  entry,
  onDeleted,
}: DeleteAddressButtonProps) {
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [deleteEntry, { isLoading, error }] =
    useDeleteAddressBookEntryMutation();

  async function confirmDeletion() {
    const result = await deleteEntry({ entryId: entry.id });
    if (!result.error) {
      onDeleted();
    }
  }

  return (
    <>
      <Button
        label="Delete address"
        icon="trash"
        variant="danger"
        size="small"
        disabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmActionSheet
        title="Delete this address?"
        message={`“${entry.label}” will leave your address book. Your past sends stay in Activity.`}
        confirmLabel="Delete"
        isOpen={isSheetOpen}
        isLoading={isLoading}
        error={error}
        onConfirm={confirmDeletion}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
