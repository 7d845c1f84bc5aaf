import {
  pagedLists,
  useUnblockRequesterMutation,
  type RequesterBlockResponse,
} from "@canji/api-client";

import { PersonAvatar } from "@/components/Avatar";
import { ErrorBanner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { TextButton } from "@/components/TextButton";
import { useSubmission } from "@/hooks/useSubmission";
import { useToast } from "@/hooks/useToast";
import type { ScreenProps } from "@/routes";
import { formatContactPhone } from "@/utils/phone";

export function BlockedRequestersScreen({
  navigation,
}: ScreenProps<"BlockedRequesters">) {
  const query = pagedLists.blockedRequesters.useInfiniteQuery();
  return (
    <Screen title="Blocked from asking" scrolls={false}>
      <PagedList
        query={query}
        subject="the people you’ve blocked"
        renderItem={(block) => <BlockRow key={block.id} block={block} />}
        emptyState={
          <EmptyState
            symbol="lock"
            title="Nobody is blocked"
            message="If someone keeps asking you for money, open their request and tap Block."
            action={{
              label: "See my requests",
              onPress: () => navigation.popTo("PaymentRequests"),
            }}
          />
        }
      />
    </Screen>
  );
}

function BlockRow({ block }: { block: RequesterBlockResponse }) {
  const showToast = useToast();
  const [unblockRequester] = useUnblockRequesterMutation();
  const unblock = useSubmission(async () => {
    await unblockRequester({ blockId: block.id }).unwrap();
    showToast(`${block.displayName} can ask you again`);
  });

  return (
    <>
      <ListRow
        leading={<PersonAvatar name={block.displayName} />}
        title={block.displayName}
        subtitle={formatContactPhone(block.phone)}
        trailing={
          <TextButton
            label="Unblock"
            accessibilityLabel={`Unblock ${block.displayName}`}
            disabled={unblock.isSubmitting}
            onPress={unblock.submitAction}
          />
        }
      />
      <ErrorBanner error={unblock.error} />
    </>
  );
}
