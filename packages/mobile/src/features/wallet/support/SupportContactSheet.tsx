import { useGetSupportContactQuery } from "@canji/api-client";

import { DetailList, DetailRow } from "@/components/DetailList";
import { QueryView } from "@/components/QueryView";
import { Sheet, type SheetProps } from "@/components/Sheet";
import { Skeleton, SkeletonGroup } from "@/components/Skeleton";
import { Text } from "@/components/Text";

import { ContactActions } from "./ContactActions";
import { listContactChannels } from "./contactChannels";

/** The sheet works without a session. */
export function SupportContactSheet(
  props: Pick<SheetProps, "isOpen" | "onClose">,
) {
  const query = useGetSupportContactQuery(undefined, { skip: !props.isOpen });

  return (
    <Sheet title="Contact support" {...props}>
      <QueryView
        query={query}
        subject="our contact details"
        skeleton={<ContactSkeleton />}
      >
        {(contact) => (
          <>
            <Text color="textMuted">
              Tell us what happened and the phone number on your account. We’ll
              never ask for your PIN or a code.
            </Text>
            <DetailList>
              {listContactChannels(contact).map(({ label, text }) => (
                <DetailRow
                  key={label}
                  label={label}
                  value={text}
                  copyText={text}
                />
              ))}
            </DetailList>
            <ContactActions contact={contact} />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

function ContactSkeleton() {
  return (
    <SkeletonGroup gap="md">
      <Skeleton height={16} />
      <Skeleton height={16} />
      <Skeleton width="50%" height={16} />
      <Skeleton height={128} />
      <Skeleton height={76} />
    </SkeletonGroup>
  );
}
