import type { PasskeyResponse } from "@canji/api-client";
import type { ReactNode } from "react";

import { IconBadge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { formatDate } from "@/utils/formatDate";
import { joinParts } from "@/utils/formatText";

type PasskeyRowProps = { passkey: PasskeyResponse; accessory?: ReactNode };

export function PasskeyRow({ passkey, accessory }: PasskeyRowProps) {
  const { deviceName, createdAt, lastUsedAt, otherDeviceNames } = passkey;
  return (
    <ListRow
      leading={<IconBadge icon="shield" />}
      title={deviceName}
      subtitle={joinParts(
        `Added ${formatDate(createdAt)}`,
        lastUsedAt && `Used ${formatDate(lastUsedAt)}`,
        otherDeviceNames.length > 0
          ? `Also on ${otherDeviceNames.join(", ")}`
          : null,
      )}
      subtitleLineCount={2}
      accessory={accessory}
    />
  );
}
