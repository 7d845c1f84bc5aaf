import type { AddressBookEntryResponse } from "@canji/api-client";

import { AssetIcon } from "@/components/AssetIcon";
import { ListRow } from "@/components/ListRow";
import { formatCoinOnNetwork } from "@/features/money/addresses/coins";
import { joinParts, shortenIdentifier } from "@/utils/formatText";

type AddressBookRowProps = {
  entry: AddressBookEntryResponse;
  onPress: (entry: AddressBookEntryResponse) => void;
};

export function AddressBookRow({ entry, onPress }: AddressBookRowProps) {
  return (
    <ListRow
      leading={<AssetIcon code={entry.assetCode} />}
      title={entry.label}
      subtitle={joinParts(
        formatCoinOnNetwork(entry.assetCode, entry.network),
        shortenIdentifier(entry.address),
      )}
      subtitleLineCount={2}
      hasChevron
      onPress={() => onPress(entry)}
    />
  );
}
