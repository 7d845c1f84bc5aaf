import { useCreatePriceAlertMutation } from "@canji/api-client";

import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DetailList, DetailRow } from "@/components/DetailList";
import { Keypad } from "@/components/Keypad";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useProfile } from "@/hooks/useProfile";
import { useToast } from "@/hooks/useToast";
import type { ScreenProps } from "@/routes";

import { PriceExtremeRow } from "./OrderFields";
import { PriceField } from "./PriceField";
import { formatMarketPrice, getTriggerCurrency } from "./triggerPrice";
import { usePriceEntry } from "./usePriceEntry";

export function NewPriceAlertScreen({
  navigation,
  route,
}: ScreenProps<"NewPriceAlert">) {
  const { assetCode } = route.params;
  const isCompact = useIsCompactHeight();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const currency = getTriggerCurrency(useProfile().baseCurrency, assetCode);
  const entry = usePriceEntry({ assetCode, currency, allowsRise: true });
  const { trigger, currentPrice } = entry;
  const [createAlert, { isLoading, error, originalArgs }] =
    useCreatePriceAlertMutation();
  const isErrorCurrent =
    originalArgs?.triggerRequest.triggerPrice === trigger.triggerPrice;

  async function submitAlert() {
    const { data } = await createAlert({ triggerRequest: trigger });
    if (data) {
      showToast("Price alert set");
      navigation.goBack();
    }
  }

  return (
    <Screen
      title="Price alert"
      gap={isCompact ? "sm" : "lg"}
      footer={
        <>
          <Keypad onKeyPress={entry.pressKey} />
          <Button
            label="Set alert"
            disabled={!entry.isValid || !isOnline}
            isLoading={isLoading}
            onPress={submitAlert}
          />
        </>
      }
    >
      <PriceField entry={entry} />
      <OfflineBanner message="Reconnect to set an alert." />
      {isErrorCurrent && <ErrorBanner error={error} />}
      {currentPrice && (
        <DetailList>
          <DetailRow
            label="Price now"
            value={formatMarketPrice(currentPrice, currency)}
          />
          <PriceExtremeRow trigger={trigger} />
        </DetailList>
      )}
      <Text variant="caption" color="textMuted">
        We’ll tell you once. Nothing is bought or sold until you choose to.
      </Text>
    </Screen>
  );
}
