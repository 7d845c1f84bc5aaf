import { useGetSupportContactQuery } from "@canji/api-client";
import { Linking } from "react-native";

import { Button } from "@/components/Button";
import { DetailList, DetailRow } from "@/components/DetailList";
import { QueryView } from "@/components/QueryView";
import { Sheet, type SheetProps } from "@/components/Sheet";
import { Skeleton } from "@/components/Skeleton";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useCopyText } from "@/hooks/useCopyText";
import { sizes } from "@/theme";

/** Works without a session. */
export function SupportContactSheet(
  props: Pick<SheetProps, "isOpen" | "onClose">,
) {
  const query = useGetSupportContactQuery(undefined, { skip: !props.isOpen });
  const copyText = useCopyText();

  // openURL rejects on a phone that has no mail app.
  const composeEmail = (email: string) =>
    Linking.openURL(`mailto:${email}`).catch(() =>
      copyText("E-mail address", email),
    );

  return (
    <Sheet title="Contact support" {...props}>
      <QueryView
        query={query}
        subject="our address"
        skeleton={<ContactSkeleton />}
      >
        {({ email }) => (
          <>
            <Text color="textMuted">
              Tell us what happened and the phone number on your account. We’ll
              never ask for your PIN or a code.
            </Text>
            <DetailList>
              <DetailRow label="E-mail" value={email} copyText={email} />
            </DetailList>
            <Button
              label="Write an e-mail"
              icon="email"
              onPress={() => composeEmail(email)}
            />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

function ContactSkeleton() {
  return (
    <VStack accessible role="progressbar" aria-label="Loading" gap="md">
      <Skeleton height={16} />
      <Skeleton height={16} />
      <Skeleton width="50%" height={16} />
      <Skeleton height={sizes.control} />
      <Skeleton height={sizes.control} />
    </VStack>
  );
}
