import { AmountText } from "@/components/AmountText";
import { Icon } from "@/components/Icon";
import { OptionCard } from "@/components/OptionCard";
import { formatCount, joinParts } from "@/utils/formatText";

import type { BillForm } from "./useBillForm";

/** Shows only once the provider has reported the smartcard's current subscription. */
export function RenewalOption({ form }: { form: BillForm }) {
  const plan = form.lookup.renewalPlan;
  return plan ? (
    <OptionCard
      title="Renew current plan"
      subtitle={joinParts(formatCount(plan.validityDays, "day"), plan.name)}
      subtitleLineCount={2}
      trailing={
        <AmountText
          amount={plan.priceNgn}
          code="NGN"
          variant="labelStrong"
          color="link"
          precision="compact"
          isAlwaysVisible
        />
      }
      accessory={<Icon name="circle" color="textMuted" />}
      isChecked={plan.code === form.values.planCode}
      onPress={() => form.setValue("planCode", plan.code)}
    />
  ) : null;
}
