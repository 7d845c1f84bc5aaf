import type { PortfolioResponse } from "@canji/api-client";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { chooseSource } from "@/features/money/amounts/chooseSource";
import { useAmountEntry } from "@/features/money/amounts/useAmountEntry";
import { useDailyLimit } from "@/features/money/amounts/useDailyLimit";
import {
  getMaximumAmount,
  validateAmount,
} from "@/features/money/amounts/validateAmount";
import { usePaymentBlocker } from "@/features/money/payments/usePaymentBlocker";
import { useCreateRequest } from "@/features/products/requests/useCreateRequest";
import type { RootParamList } from "@/routes";
import type { TransferMode } from "@/routes/coins";
import {
  describeInvalidPhone,
  formatPhone,
  normalizePhone,
} from "@/utils/phone";

import { useRecipientLookup } from "./useRecipientLookup";

const recipientSchema = z.object({
  phoneText: z.string().check(
    z.refine((text) => text === "" || normalizePhone(text) !== null, {
      error: ({ input }) => describeInvalidPhone(String(input)),
    }),
  ),
});

export type TransferFormOptions = RootParamList["Transfer"] & {
  portfolio: PortfolioResponse;
};

export type TransferForm = ReturnType<typeof useTransferForm>;

export function useTransferForm({
  portfolio,
  mode: initialMode = "pay",
  assetCode: initialAsset,
  phone = "",
  amount: initialAmount,
  note: initialNote = "",
  timing,
}: TransferFormOptions) {
  const choice = useRecipientChoice(initialMode, phone);
  const { recipient } = choice.lookup;
  const isPayment = choice.mode === "pay";
  const [assetCode, setAssetCode] = useState(
    () => initialAsset ?? (isPayment ? chooseSource(portfolio) : "NGN"),
  );
  const entry = useAmountEntry(portfolio, assetCode, { initialAmount });
  const [noteText, setNoteText] = useState(initialNote);
  const note = noteText.trim();
  const request = useCreateRequest({
    payerPhone: recipient?.phone,
    assetCode,
    amount: entry.amount,
    note,
  });

  const blocker = usePaymentBlocker({
    assetCodes: [assetCode],
    needsPin: isPayment,
  });
  const limit = useDailyLimit(assetCode).data;
  const amountError = validateAmount(
    entry,
    isPayment && !timing ? { source: entry.balance, dailyLimit: limit } : {},
  );
  const hasRecipient = recipient !== undefined || choice.isLink;
  const hasInput = entry.text !== "" || noteText !== initialNote;

  return {
    ...choice,
    setAssetCode,
    entry,
    noteText,
    setNoteText,
    note,
    timing,
    request,
    blocker,
    limit,
    maximum: getMaximumAmount(entry.balance, limit),
    amountError,
    hasChanges: (hasInput || choice.isPhoneEdited) && !request.isCreated,
    isValid: hasRecipient && entry.hasAmount && !amountError && !blocker,
  };
}

/** Who is paid or asked. A request with no phone number is a link. */
function useRecipientChoice(initialMode: TransferMode, initialPhone: string) {
  const [mode, selectMode] = useState(initialMode);
  const { control, setValue, formState } = useForm({
    resolver: zodResolver(recipientSchema),
    defaultValues: { phoneText: formatPhone(initialPhone) },
    mode: "onTouched",
  });
  const phoneText = useWatch({ control, name: "phoneText" });
  const lookup = useRecipientLookup(phoneText);
  const isLink = mode === "request" && phoneText === "";

  const [isChoosingRecipient, setIsChoosingRecipient] = useState(false);
  const needsRecipient = !isLink && !lookup.recipient && !lookup.isLoading;
  if (needsRecipient && !isChoosingRecipient) {
    setIsChoosingRecipient(true);
  }

  function selectPhone(phone: string) {
    setValue("phoneText", formatPhone(phone), { shouldValidate: true });
    setIsChoosingRecipient(false);
  }

  return {
    mode,
    selectMode,
    control,
    phoneText,
    isPhoneEdited: formState.isDirty,
    lookup,
    isLink,
    isChoosingRecipient,
    setIsChoosingRecipient,
    selectPhone,
    selectLink: () => selectPhone(""),
  };
}
