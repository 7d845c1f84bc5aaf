import { useState, type PropsWithChildren, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { useFontScale } from "@/hooks/useFontScale";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";

import {
  ConfirmPaymentSheet,
  type ConfirmPaymentSheetProps,
} from "./ConfirmPaymentSheet";
import { serializeRequest } from "./usePaymentSubmission";

type ConfirmDisclosureSheetProps = Omit<
  ConfirmPaymentSheetProps,
  "interruption"
> & {
  disclosure: ReactNode;
  /** The sheet's title while the disclosure is a separate step. */
  disclosureTitle: string;
};

/**
 * Shows `disclosure` between a payment's summary and its PIN pad. With enlarged text it would push
 * the pad out of view, so it becomes a step before them.
 */
export function ConfirmDisclosureSheet({
  disclosure,
  disclosureTitle,
  children,
  ...sheetProps
}: PropsWithChildren<ConfirmDisclosureSheetProps>) {
  const isCompact = useIsCompactHeight();
  const isSeparateStep = useFontScale() > 1 && isCompact;
  const [acknowledgedRequest, setAcknowledgedRequest] = useState<string>();
  const request = serializeRequest(sheetProps.payment);
  const disclosureStep = {
    title: disclosureTitle,
    content: (
      <>
        {disclosure}
        <Button
          label="I understand"
          onPress={() => setAcknowledgedRequest(request)}
        />
      </>
    ),
  };

  return (
    <ConfirmPaymentSheet
      {...sheetProps}
      interruption={
        isSeparateStep && acknowledgedRequest !== request
          ? disclosureStep
          : undefined
      }
    >
      {children}
      {!isSeparateStep && disclosure}
    </ConfirmPaymentSheet>
  );
}
