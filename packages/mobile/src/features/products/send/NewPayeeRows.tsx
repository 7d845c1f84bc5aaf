import {
  hasErrorCode,
  useDetectAddressesQuery,
  useListBanksQuery,
  type AssetCode,
} from "@canji/api-client";

import { AssetIcon } from "@/components/AssetIcon";
import { BankMonogram, PersonAvatar } from "@/components/Avatar";
import { IconBadge } from "@/components/Badge";
import { ErrorBanner } from "@/components/Banner";
import { ListRow } from "@/components/ListRow";
import { ListSkeleton } from "@/components/Skeleton";
import { TextButton } from "@/components/TextButton";
import { groupAccountNumber } from "@/features/money/bankAccounts/accountNumber";
import { findBankInText } from "@/features/money/bankAccounts/bankNames";
import { useRecipientLookup } from "@/features/products/transfer/useRecipientLookup";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDebouncedInput } from "@/hooks/useDebouncedInput";
import { getAssetName, getNetworkName } from "@/utils/currencies";
import { describeError } from "@/utils/describeError";
import { joinParts, shortenIdentifier } from "@/utils/formatText";
import { formatContactPhone } from "@/utils/phone";

import { describePayee } from "./describePayee";

type SourceProps = { assetCode: AssetCode | undefined };

export function NewPersonRow({
  phone,
  assetCode,
}: SourceProps & { phone: string }) {
  const navigation = useAppNavigation();
  const { recipient, error, retryLookup } = useRecipientLookup(phone);

  if (recipient) {
    const { nickname, hasVerifiedName } = recipient;
    const displayName = hasVerifiedName ? recipient.displayName : null;
    return (
      <ListRow
        {...describePayee({
          nickname,
          destination: { kind: "person", phone, displayName },
        })}
        leading={<PersonAvatar name={nickname ?? displayName} />}
        hasChevron
        onPress={() => navigation.navigate("Transfer", { assetCode, phone })}
      />
    );
  }
  if (!error) {
    return <ListSkeleton rowCount={1} />;
  }
  const isNotFound = hasErrorCode(error, "recipient_not_found");
  const isRetryable = !isNotFound && !hasErrorCode(error, "own_phone");
  return (
    <ListRow
      leading={<IconBadge icon="person" tone="neutral" />}
      title={formatContactPhone(phone)}
      subtitle={
        isNotFound ? "This phone number isn’t on Canji" : describeError(error)
      }
      subtitleLineCount={3}
      trailing={
        isRetryable ? (
          <TextButton label="Try again" onPress={retryLookup} />
        ) : undefined
      }
    />
  );
}

/** `text` is the message that `accountNumber` came from, which may name its bank. */
export function NewAccountRow({
  accountNumber,
  text,
  assetCode,
}: SourceProps & { accountNumber: string; text: string }) {
  const navigation = useAppNavigation();
  const bank = findBankInText(useListBanksQuery().data?.items ?? [], text);

  function openAccountForm() {
    navigation.navigate("AddBankAccount", {
      isForWithdrawal: true,
      sourceAsset: assetCode,
      accountNumber,
      bank,
    });
    if (!bank) {
      navigation.navigate("BankPicker", { returnRoute: "AddBankAccount" });
    }
  }

  return (
    <ListRow
      leading={
        bank ? (
          <BankMonogram bankName={bank.shortName} />
        ) : (
          <IconBadge icon="creditCard" />
        )
      }
      title={`Account ${groupAccountNumber(accountNumber)}`}
      subtitle={bank?.shortName ?? "Choose the bank"}
      hasChevron
      onPress={openAccountForm}
    />
  );
}

/** Offers each coin that the address or payment URI in `text` is valid for. */
export function NewAddressRows({ text }: { text: string }) {
  const navigation = useAppNavigation();
  const debouncedText = useDebouncedInput(text);
  const { currentData, error, refetch } = useDetectAddressesQuery(
    { addressDetectionRequest: { addressOrUri: text } },
    { skip: text !== debouncedText },
  );

  if (!currentData) {
    return error ? (
      <ErrorBanner
        error={error}
        onRetry={hasErrorCode(error, "address_invalid") ? undefined : refetch}
      />
    ) : (
      <ListSkeleton rowCount={1} />
    );
  }
  return currentData.items.map(({ assetCode, network, address }) => (
    <ListRow
      key={assetCode}
      leading={<AssetIcon code={assetCode} />}
      title={`Send ${getAssetName(assetCode)}`}
      subtitle={joinParts(
        network && getNetworkName(network),
        shortenIdentifier(address),
      )}
      hasChevron
      // The form takes the whole text, for a URI's amount and the notice of a missing checksum.
      onPress={() => navigation.push("Send", { assetCode, address: text })}
    />
  ));
}
