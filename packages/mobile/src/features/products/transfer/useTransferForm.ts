import type { AssetCode, PortfolioResponse } from "@canji/api-client";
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
import type { Timing } from "@/routes/automation";
import {
  describeInvalidPhone,
  formatPhone,
  normalizePhone,
} from "@/utils/phone";

import { useRecipientLookup } from "./useRecipientLookup";

const transferSchema = z.object({
  phoneText: z.string().check(
    z.refine((text) => text === "" || normalizePhone(text) !== null, {
      error: ({ input }) => describeInvalidPhone(String(input)),
    }),
  ),
  note: z.string(),
});

export type TransferFormOptions = {
  portfolio: PortfolioResponse;
  assetCode?: AssetCode;
  phone?: string;
  amount?: string;
  note?: string;
  timing?: Timing;
};

export type TransferForm = ReturnType<typeof useTransferForm>;

export function useTransferForm({
  portfolio,
  assetCode: initialAsset,
  phone = "",
  amount: initialAmount,
  note: initialNote = "",
  timing,
}: TransferFormOptions) {
  const [assetCode, setAssetCode] = useState(
    () => initialAsset ?? chooseSource(portfolio),
  );
  const entry = useAmountEntry(portfolio, assetCode, { initialAmount });
  const { control, setValue, formState } = useForm({
    resolver: zodResolver(transferSchema),
    defaultValues: { phoneText: formatPhone(phone), note: initialNote },
    mode: "onTouched",
  });
  const [phoneText, note] = useWatch({ control, name: ["phoneText", "note"] });
  const lookup = useRecipientLookup(phoneText);

  const limit = useDailyLimit(assetCode).data;
  const amountError = validateAmount(
    entry,
    timing
      ? {}
      : {
          source: entry.balance,
          dailyLimit: limit,
        },
  );

  return {
    control,
    phoneText,
    selectPhone: (selectedPhone: string) =>
      setValue("phoneText", formatPhone(selectedPhone), {
        shouldValidate: true,
      }),
    lookup,
    setAssetCode,
    entry,
    note: note.trim(),
    limit,
    maximum: getMaximumAmount(entry.balance, limit),
    amountError,
    hasChanges: formState.isDirty || entry.text !== "",
    isValid: lookup.recipient !== undefined && entry.hasAmount && !amountError,
  };
}
