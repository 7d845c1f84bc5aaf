import { useCloseTicketMutation, useGetTicketQuery } from "@canji/api-client";
import { useState } from "react";

import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { TextButton } from "@/components/TextButton";
import { useFallbackPolling } from "@/hooks/useFallbackPolling";
import type { ScreenProps } from "@/routes";

import { ReplyComposer } from "./ReplyComposer";
import { TicketThread, TicketThreadSkeleton } from "./TicketThread";

const POLL_INTERVAL_MS = 30_000;

export function TicketScreen({ route }: ScreenProps<"Ticket">) {
  const query = useGetTicketQuery(
    route.params,
    useFallbackPolling(POLL_INTERVAL_MS),
  );
  const ticket = query.data;

  return (
    <Screen
      title="Support request"
      scrolls={!ticket}
      headerAction={
        ticket &&
        ticket.status !== "closed" && <CloseTicketButton ticketId={ticket.id} />
      }
      footer={ticket && <ReplyComposer ticket={ticket} />}
    >
      <QueryView
        query={query}
        subject="this request"
        skeleton={<TicketThreadSkeleton />}
      >
        {(data) => <TicketThread ticket={data} />}
      </QueryView>
    </Screen>
  );
}

function CloseTicketButton({ ticketId }: { ticketId: string }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [closeTicket, { error, isLoading, isSuccess }] =
    useCloseTicketMutation();

  return (
    <>
      <TextButton
        label="Solved?"
        accessibilityLabel="Mark as solved"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmActionSheet
        title="Is this solved?"
        message="We’ll close this request. You can still read it, and start a new one at any time."
        confirmLabel="Close request"
        isOpen={isConfirming && !isSuccess}
        isLoading={isLoading}
        error={error}
        onConfirm={() => closeTicket({ ticketId })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
