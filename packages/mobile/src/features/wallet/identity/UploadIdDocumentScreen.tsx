import {
  useGetIdentityQuery,
  useSubmitIdentityDocumentMutation,
  type IdentityDocumentType,
} from "@canji/api-client";
import { useState } from "react";

import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { OptionSheet, type Option } from "@/components/OptionSheet";
import { Screen } from "@/components/Screen";
import { SelectField } from "@/components/SelectField";
import { Text } from "@/components/Text";
import { PaymentErrorBanner } from "@/features/money/payments/PaymentErrorBanner";
import { useDocumentUpload } from "@/hooks/useDocumentUpload";
import { useIsOnline } from "@/hooks/useIsOnline";

import { DocumentChecklist } from "./DocumentChecklist";
import { DocumentFileCard } from "./DocumentFileCard";
import { TierOutcome } from "./TierOutcome";

const DOCUMENT_TYPES: Option<IdentityDocumentType>[] = [
  { value: "national_id", title: "National ID card or NIN slip" },
  { value: "passport", title: "International passport" },
  { value: "drivers_licence", title: "Driver’s licence" },
  { value: "voters_card", title: "Voter’s card" },
];

export function UploadIdDocumentScreen() {
  const isOnline = useIsOnline();
  const [documentType, setDocumentType] =
    useState<IdentityDocumentType>("national_id");
  const documentUpload = useDocumentUpload();
  const uploadId = documentUpload.upload?.id;
  const [submitDocument, { error, isLoading, isSuccess }] =
    useSubmitIdentityDocumentMutation();
  // This query reloads after every attempt, so it also shows a success whose reply was lost.
  const { data: identity } = useGetIdentityQuery();

  if (isSuccess || identity?.latestDocument?.status === "pending") {
    return (
      <TierOutcome
        kycTier={2}
        symbol="pending"
        title="We’ve got your ID"
        message="Our team will check it and tell you when you’re on Tier 2."
      />
    );
  }
  return (
    <Screen
      title="Upload your ID"
      footer={
        <>
          <PaymentErrorBanner error={error} />
          <Button
            label="Send for review"
            disabled={!isOnline || !uploadId || documentUpload.isUploading}
            isLoading={isLoading}
            onPress={() =>
              uploadId &&
              submitDocument({
                identityDocumentRequest: { documentType, uploadId },
              })
            }
          />
        </>
      }
    >
      <Text color="textMuted">
        One government ID moves you to Tier 2. Only you and our team can see it.
      </Text>
      <OfflineBanner message="You can upload when you reconnect." />
      <DocumentTypeField value={documentType} onChange={setDocumentType} />
      <DocumentFileCard {...documentUpload} />
      <DocumentChecklist />
      <DiscardChangesSheet hasChanges={uploadId !== undefined} />
    </Screen>
  );
}

function DocumentTypeField({
  value,
  onChange,
}: {
  value: IdentityDocumentType;
  onChange: (value: IdentityDocumentType) => void;
}) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label="Type of ID"
        placeholder="Choose one"
        value={DOCUMENT_TYPES.find((option) => option.value === value)?.title}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Type of ID"
        isOpen={isOpen}
        options={DOCUMENT_TYPES}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
