import {
  useAddTicketMessageMutation,
  useGetSupportContactQuery,
  type TicketResponse,
} from "@canji/api-client";
import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { ActivityIndicator, StyleSheet } from "react-native";

import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { FormTextField } from "@/components/FormTextField";
import { IconButton } from "@/components/IconButton";
import { SaveToFilesBanner } from "@/components/SaveToFilesBanner";
import { HStack } from "@/components/Stack";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDocumentUpload } from "@/hooks/useDocumentUpload";
import { useIsOnline } from "@/hooks/useIsOnline";
import { spacing, useColors } from "@/theme";

import { Attachment } from "./Attachment";
import { createMessageSchema } from "./ticketForm";

export function ReplyComposer({ ticket }: { ticket: TicketResponse }) {
  const navigation = useAppNavigation();
  const attachment = useDocumentUpload();
  // Each draft has one idempotency key, so a retry after a lost reply adds no second message.
  const [idempotencyKey, setIdempotencyKey] = useState(() => randomUUID());
  const [addMessage, { error }] = useAddTicketMessageMutation();
  const {
    control,
    formState: { isDirty, isSubmitting },
    getValues,
    handleSubmit,
    reset,
  } = useForm({
    resolver: zodResolver(
      createMessageSchema(useGetSupportContactQuery().data),
    ),
    defaultValues: { body: "" },
  });

  const sendReply = handleSubmit(async ({ body }) => {
    const { data } = await addMessage({
      ticketId: ticket.id,
      "Idempotency-Key": idempotencyKey,
      ticketMessageRequest: { body, uploadId: attachment.upload?.id },
    });
    if (data) {
      clearDraft();
    }
  });

  const hasDraft = isDirty || attachment.upload !== undefined;

  function clearDraft() {
    reset();
    attachment.clearUpload();
    setIdempotencyKey(randomUUID());
  }

  // A reply that was being typed when staff closed the ticket moves to the new one.
  function openNewTicket() {
    navigation.navigate("NewTicket", {
      subject: ticket.subject,
      body: getValues("body"),
      upload: attachment.upload,
      transactionId: ticket.transaction?.id,
    });
    clearDraft();
  }

  if (ticket.status === "closed") {
    return (
      <>
        <Button
          label={
            hasDraft
              ? "Send your reply as a new request"
              : "Start a new request"
          }
          onPress={openNewTicket}
        />
        <DiscardChangesSheet hasChanges={hasDraft} />
      </>
    );
  }
  return (
    <>
      <OfflineBanner message="You can reply when you reconnect." />
      <ErrorBanner error={attachment.error ?? error} />
      {attachment.wasCancelled && <SaveToFilesBanner />}
      {attachment.upload && (
        <Attachment
          upload={attachment.upload}
          onRemove={attachment.clearUpload}
        />
      )}
      <FormTextField
        control={control}
        name="body"
        label="Your reply"
        isLabelHidden
        placeholder="Write a reply"
        multiline
        readOnly={isSubmitting}
        style={styles.input}
        trailing={
          <ComposerActions
            isBusy={isSubmitting || attachment.isUploading}
            onAttach={attachment.chooseDocument}
            onSend={sendReply}
          />
        }
      />
      <DiscardChangesSheet hasChanges={hasDraft} />
    </>
  );
}

type ComposerActionsProps = {
  isBusy: boolean;
  onAttach: () => unknown;
  onSend: () => unknown;
};

function ComposerActions({ isBusy, onAttach, onSend }: ComposerActionsProps) {
  const colors = useColors();
  const isOnline = useIsOnline();

  if (isBusy) {
    return <ActivityIndicator aria-label="Sending" color={colors.link} />;
  }
  return (
    <HStack style={styles.actions}>
      <IconButton
        icon="attach"
        label="Attach a picture or PDF"
        color="textMuted"
        background="transparent"
        disabled={!isOnline}
        onPress={onAttach}
      />
      <IconButton
        icon="arrowUp"
        label="Send reply"
        color="onPrimary"
        background="primary"
        disabled={!isOnline}
        onPress={onSend}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 132 },
  actions: { marginRight: -spacing.sm },
});
