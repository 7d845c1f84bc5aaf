import type { Payee } from "@canji/api-client";

import { formatCoinOnNetwork } from "@/features/money/addresses/coins";
import { describeBankAccount } from "@/features/money/bankAccounts/accountNumber";
import {
  describeBillAccount,
  describeBillProduct,
} from "@/features/money/transactions/billLabels";
import { getNetworkName } from "@/utils/currencies";
import {
  isolateText,
  joinParts,
  removeInvisibleMarks,
  shortenIdentifier,
} from "@/utils/formatText";
import { formatContactPhone } from "@/utils/phone";

type PayeeLabels = {
  name: string;
  /** The bank, network or biller, with a short form of `identifier`. */
  account: string;
  identifier: string;
};

export function describePayee({
  nickname,
  destination,
}: Pick<Payee, "nickname" | "destination">) {
  const { name, account } = getLabels(destination);
  const hasHolder =
    destination.kind === "bank_account" || destination.kind === "person";
  return {
    title: nickname ?? name,
    subtitle:
      nickname && hasHolder ? joinParts(isolateText(name), account) : account,
  };
}

/** Returns the payees whose nickname, name, bank or number has each word of `text`. */
export function searchPayees(payees: Payee[], text: string): Payee[] {
  const words = normalizeText(text).split(/\s+/);
  return payees.filter(({ nickname, destination }) => {
    const payeeText = normalizeText(
      joinParts(nickname, ...Object.values(getLabels(destination))),
    );
    return words.every((word) => payeeText.includes(word));
  });
}

function getLabels(destination: Payee["destination"]): PayeeLabels {
  switch (destination.kind) {
    case "bank_account":
      return {
        name: destination.accountName,
        account: describeBankAccount(destination),
        identifier: destination.accountNumber,
      };
    case "person": {
      const { displayName, phone } = destination;
      return {
        name: displayName ?? formatContactPhone(phone),
        account: joinParts("Canji", displayName && formatContactPhone(phone)),
        identifier: phone,
      };
    }
    case "address": {
      const { assetCode, network, address } = destination;
      return {
        name: `Wallet for ${formatCoinOnNetwork(assetCode, network)}`,
        account: joinParts(getNetworkName(network), shortenIdentifier(address)),
        identifier: address,
      };
    }
    case "bill":
      return {
        name: describeBillProduct(destination),
        account: joinParts(
          destination.providerName,
          describeBillAccount(destination),
        ),
        identifier: destination.customerRef,
      };
  }
}

/** Drops case, accents and hyphens, and gives Nigerian numbers their national form. */
function normalizeText(text: string): string {
  return removeInvisibleMarks(text)
    .normalize("NFD")
    .toLowerCase()
    .replace(/\+234\s*(\(0\))?\s*/g, "0")
    .replace(/[\u0300-\u036f'’,-]/g, "");
}
