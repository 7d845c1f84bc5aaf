import type { SupportContactResponse } from "@canji/api-client";

import { QuickAction } from "@/components/QuickAction";
import { HStack } from "@/components/Stack";
import { useOpenUrl } from "@/hooks/useOpenUrl";

import { listContactChannels } from "./contactChannels";

export function ContactActions({
  contact,
}: {
  contact: SupportContactResponse;
}) {
  const openUrl = useOpenUrl();
  return (
    <HStack>
      {listContactChannels(contact).map((channel) => (
        <QuickAction
          key={channel.label}
          icon={channel.icon}
          label={channel.label}
          onPress={() => void openUrl(channel.url, channel)}
        />
      ))}
    </HStack>
  );
}
