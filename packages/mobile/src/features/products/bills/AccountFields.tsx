import type { BillCategory } from "@canji/api-client";
import { useState } from "react";

import { BillerMonogram } from "@/components/Avatar";
import { Chip } from "@/components/Chip";
import { FormTextField } from "@/components/FormTextField";
import { OptionGrid } from "@/components/OptionGrid";
import { OptionSheet } from "@/components/OptionSheet";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SelectField } from "@/components/SelectField";
import { Text } from "@/components/Text";
import { getCustomerRefLabel } from "@/features/money/transactions/billLabels";
import { useProfile } from "@/hooks/useProfile";
import { formatNationalPhone } from "@/utils/phone";

import { parseCustomerRef } from "./billForm";
import { CustomerField } from "./CustomerField";
import type { BillForm } from "./useBillForm";

const METER_TYPE_SEGMENTS = [
  { value: "prepaid", label: "Prepaid" },
  { value: "postpaid", label: "Postpaid" },
] as const;

type AccountFieldsProps = { category: BillCategory; form: BillForm };

/** The provider, and the phone, meter or smartcard that the bill is for. */
export function AccountFields({ category, form }: AccountFieldsProps) {
  switch (category) {
    case "airtime":
    case "data":
      return (
        <>
          <BillPhoneField category={category} form={form} />
          <ProviderGrid label="Network" columnCount={4} form={form} />
        </>
      );
    case "electricity":
      return <MeterFields form={form} />;
    case "tv":
      return (
        <>
          <ProviderGrid label="Provider" columnCount={3} form={form} />
          <CustomerField
            label={getCustomerRefLabel("tv")}
            placeholder="Smartcard or IUC number"
            inputMode="numeric"
            form={form}
          />
        </>
      );
  }
}

function BillPhoneField({ category, form }: AccountFieldsProps) {
  const ownPhone = parseCustomerRef(category, useProfile().phone);
  return (
    <FormTextField
      control={form.control}
      name="customerRef"
      label={getCustomerRefLabel(category)}
      placeholder="0803 123 4567"
      inputMode="tel"
      autoComplete="tel"
      trailing={
        ownPhone !== null && (
          <Chip
            label="My number"
            color="link"
            background="linkBackground"
            onPress={() =>
              form.setValue("customerRef", formatNationalPhone(ownPhone), {
                shouldValidate: true,
              })
            }
          />
        )
      }
    />
  );
}

function ProviderGrid({
  form,
  ...gridProps
}: {
  label: string;
  columnCount: number;
  form: BillForm;
}) {
  return (
    <OptionGrid
      {...gridProps}
      options={form.providers}
      selectedCode={form.provider?.code}
      onSelect={(code) => form.setValue("providerCode", code)}
      renderOption={({ name }) => (
        <>
          <BillerMonogram providerName={name} />
          <Text variant="labelStrong" numberOfLines={1} adjustsFontSizeToFit>
            {name}
          </Text>
        </>
      )}
    />
  );
}

function MeterFields({ form }: { form: BillForm }) {
  const { provider, providers, values, setValue } = form;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isPrepaid = values.meterType === "prepaid";

  return (
    <>
      <SegmentedControl
        segments={METER_TYPE_SEGMENTS}
        value={values.meterType}
        onChange={(meterType) => setValue("meterType", meterType)}
      />
      <SelectField
        label="Provider"
        placeholder="Choose your provider"
        value={provider?.name}
        leading={
          provider && <BillerMonogram providerName={provider.name} size={32} />
        }
        onPress={() => setIsPickerOpen(true)}
      />
      <CustomerField
        label={
          isPrepaid
            ? getCustomerRefLabel("electricity")
            : "Meter or account number"
        }
        placeholder={isPrepaid ? "11 or 13 digits" : "As printed on your bill"}
        inputMode={isPrepaid ? "numeric" : "text"}
        form={form}
      />
      <OptionSheet
        title="Electricity provider"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={provider?.code}
        options={providers.map(({ code, name }) => ({
          value: code,
          title: name,
          leading: <BillerMonogram providerName={name} />,
        }))}
        onSelect={(code) => setValue("providerCode", code)}
      />
    </>
  );
}
