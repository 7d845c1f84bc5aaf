import { useState } from "react";

import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { PortfolioGate } from "@/components/PortfolioGate";
import type { ScreenProps } from "@/routes";

import { AmountStep } from "./AmountStep";
import { ConfirmTransferSheet } from "./ConfirmTransferSheet";
import { RecipientStep } from "./RecipientStep";
import { useTransferForm, type TransferFormOptions } from "./useTransferForm";

/** Pays a customer, or requests money from one or through a link. */
export function TransferScreen({ route }: ScreenProps<"Transfer">) {
  return (
    <PortfolioGate title="Pay or request">
      {(portfolio) => (
        <TransferContent portfolio={portfolio} {...route.params} />
      )}
    </PortfolioGate>
  );
}

function TransferContent(options: TransferFormOptions) {
  const form = useTransferForm(options);
  const [isReviewing, setIsReviewing] = useState(false);
  const { recipient } = form.lookup;

  return (
    <>
      {form.isChoosingRecipient ? (
        <RecipientStep form={form} />
      ) : (
        <AmountStep
          form={form}
          balances={options.portfolio.balances}
          onReview={() => setIsReviewing(true)}
        />
      )}
      {recipient && (
        <ConfirmTransferSheet
          isOpen={isReviewing}
          entry={form.entry}
          recipient={recipient}
          note={form.note}
          onClose={() => setIsReviewing(false)}
        />
      )}
      <DiscardChangesSheet hasChanges={form.hasChanges} />
    </>
  );
}
