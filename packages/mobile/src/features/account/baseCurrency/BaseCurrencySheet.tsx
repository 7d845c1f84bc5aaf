import { useUpdateProfileMutation, type BaseCurrency } from "@canji/api-client";

import { AssetIcon } from "@/components/AssetIcon";
import { OptionSheet } from "@/components/OptionSheet";
import { useProfile } from "@/hooks/useProfile";
import { useToast } from "@/hooks/useToast";
import { BASE_CURRENCIES, FIAT_CURRENCIES } from "@/utils/currencies";
import { describeError } from "@/utils/describeError";

export const BASE_CURRENCY_OPTIONS = BASE_CURRENCIES.map((code) => ({
  value: code,
  title: FIAT_CURRENCIES[code].name,
  subtitle: code,
  leading: <AssetIcon code={code} />,
}));

export function BaseCurrencySheet(sheetProps: {
  isOpen: boolean;
  onClose: () => void;
}) {
  const profile = useProfile();
  const showToast = useToast();
  const [updateProfile] = useUpdateProfileMutation();

  async function saveBaseCurrency(baseCurrency: BaseCurrency) {
    const { error } = await updateProfile({ profileUpdate: { baseCurrency } });
    if (error) {
      showToast(describeError(error));
    }
  }

  return (
    <OptionSheet
      {...sheetProps}
      title="Base currency"
      options={BASE_CURRENCY_OPTIONS}
      value={profile.baseCurrency}
      onSelect={saveBaseCurrency}
    />
  );
}
