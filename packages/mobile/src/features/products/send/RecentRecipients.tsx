import {
  useListRecentRecipientsQuery,
  type AssetCode,
} from "@canji/api-client";

import { Monogram } from "@/components/Badge";
import { InlineEmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { ListSkeleton } from "@/components/Skeleton";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { formatPhone } from "@/utils/phone";

export function RecentRecipients({ assetCode }: { assetCode?: AssetCode }) {
  const navigation = useAppNavigation();
  const query = useListRecentRecipientsQuery();
  const openTransfer = (phone?: string) =>
    navigation.navigate("Transfer", { assetCode, phone });

  return (
    <QueryView
      query={query}
      subject="your recent people"
      isInline
      skeleton={<ListSkeleton rowCount={2} />}
    >
      {({ items }) =>
        items.length === 0 ? (
          <InlineEmptyState
            symbol="person"
            title="Pay a friend in seconds"
            message="People you pay show up here for next time."
            action={{ label: "Enter a number", onPress: () => openTransfer() }}
          />
        ) : (
          <Section title="Recent people">
            {items.map(({ phone, displayName, hasVerifiedName }) => (
              <ListRow
                key={phone}
                leading={<Monogram name={displayName} />}
                title={hasVerifiedName ? displayName : formatPhone(phone)}
                subtitle={hasVerifiedName ? formatPhone(phone) : "On Canji"}
                hasChevron
                onPress={() => openTransfer(phone)}
              />
            ))}
          </Section>
        )
      }
    </QueryView>
  );
}
