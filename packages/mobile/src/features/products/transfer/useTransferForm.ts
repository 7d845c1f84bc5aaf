import type { AssetCode, PortfolioResponse } from "@canji/api-client";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { useAmountEntry } from "@/features/money/amounts/useAmountEntry";
import { useDailyLimit } from "@/features/money/payments/useDailyLimit";
import { getBalance } from "@/hooks/usePortfolio";
import { isPositive } from "@/utils/decimal";
import { formatPhone, normalizePhone } from "@/utils/phone";

import { exceedsDailyLimit, getMaximumAmount } from "./transferLimit";
import { useRecipientLookup } from "./useRecipientLookup";

const transferSchema = z.object({
  phoneText: z
    .string()
    .check(
      z.refine(
        (text) => text === "" || normalizePhone(text) !== null,
        "Enter their full phone number.",
      ),
    ),
  note: z.string(),
});

export type TransferFormOptions = {
  portfolio: PortfolioResponse;
  assetCode?: AssetCode;
  phone?: string;
};

export type TransferForm = ReturnType<typeof useTransferForm>;

export function useTransferForm({
  portfolio,
  assetCode: initialAsset = "NGN",
  phone = "",
}: TransferFormOptions) {
  const [assetCode, setAssetCode] = useState(initialAsset);
  const entry = useAmountEntry(
    getBalance(portfolio, assetCode),
    portfolio.baseCurrency,
  );
  const { control, setValue, formState } = useForm({
    resolver: zodResolver(transferSchema),
    defaultValues: { phoneText: formatPhone(phone), note: "" },
    mode: "onTouched",
  });
  const [phoneText, note] = useWatch({ control, name: ["phoneText", "note"] });
  const lookup = useRecipientLookup(phoneText);

  const limit = useDailyLimit().data;
  const exceedsLimit = !entry.error && exceedsDailyLimit(entry, limit);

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
    exceedsLimit,
    hasChanges: formState.isDirty || entry.text !== "",
    isValid:
      lookup.recipient !== undefined &&
      isPositive(entry.amount) &&
      !entry.error &&
      !exceedsLimit,
  };
}
