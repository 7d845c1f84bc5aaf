import {
  useCreateTicketMutation,
  useGetSupportContactQuery,
  useGetTransactionQuery,
} from "@canji/api-client";
import { zodResolver } from "@hookform/resolvers/zod";
import { skipToken } from "@reduxjs/toolkit/query";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { FormTextField } from "@/components/FormTextField";
import { SaveToFilesBanner } from "@/components/SaveToFilesBanner";
import { Screen } from "@/components/Screen";
import { TransactionRow } from "@/features/money/transactions/TransactionRow";
import {
  useDocumentUpload,
  type DocumentUpload,
} from "@/hooks/useDocumentUpload";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ScreenProps } from "@/routes";

import { Attachment } from "./Attachment";
import { createTicketSchema } from "./ticketForm";

export function NewTicketScreen({
  navigation,
  route,
}: ScreenProps<"NewTicket">) {
  const {
    transactionId,
    subject = transactionId ? "Help with a transaction" : "",
    body = "",
    upload,
  } = route.params ?? {};
  const isOnline = useIsOnline();
  const transaction = useGetTransactionQuery(
    transactionId ? { transactionId } : skipToken,
  ).data;
  const attachment = useDocumentUpload(upload);
  const [idempotencyKey] = useState(() => randomUUID());
  const [createTicket, { data: ticket, error }] = useCreateTicketMutation();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createTicketSchema(useGetSupportContactQuery().data)),
    defaultValues: { subject, body },
  });
  const hasInput =
    formState.isDirty || body !== "" || Boolean(attachment.upload);

  const sendRequest = handleSubmit((values) =>
    createTicket({
      "Idempotency-Key": idempotencyKey,
      ticketRequest: {
        ...values,
        transactionId,
        uploadId: attachment.upload?.id,
      },
    }),
  );

  useEffect(() => {
    if (ticket) {
      navigation.replace("Ticket", { ticketId: ticket.id });
    }
  }, [navigation, ticket]);

  return (
    <Screen
      title="New support request"
      footer={
        <>
          <OfflineBanner message="You can send this when you reconnect." />
          <ErrorBanner error={attachment.error ?? error} />
          <Button
            label="Send request"
            disabled={!isOnline || attachment.isUploading}
            isLoading={formState.isSubmitting}
            onPress={sendRequest}
          />
        </>
      }
    >
      {transaction && <TransactionRow transaction={transaction} />}
      <FormTextField
        control={control}
        name="subject"
        label="Subject"
        placeholder="What do you need help with?"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("body")}
      />
      <FormTextField
        control={control}
        name="body"
        label="Message"
        placeholder="Tell us what happened and when."
        helperText="Never share your PIN or a code, even with us."
        multiline
        style={styles.message}
      />
      <AttachmentPicker {...attachment} />
      {!attachment.upload && <SaveToFilesBanner />}
      <DiscardChangesSheet hasChanges={hasInput && !ticket} />
    </Screen>
  );
}

function AttachmentPicker({
  upload,
  isUploading,
  chooseDocument,
  clearUpload,
}: DocumentUpload) {
  const isOnline = useIsOnline();
  return upload ? (
    <Attachment upload={upload} onRemove={clearUpload} />
  ) : (
    <Button
      label="Attach a picture or PDF"
      icon="attach"
      variant="secondary"
      size="small"
      disabled={!isOnline}
      isLoading={isUploading}
      onPress={chooseDocument}
    />
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 132, maxHeight: 240 },
});
