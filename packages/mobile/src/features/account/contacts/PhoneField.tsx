import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";
import { useEffect } from "react";
import { useController, type FieldValues } from "react-hook-form";
import useLatestCallback from "use-latest-callback";

import {
  FormTextField,
  type FormTextFieldProps,
} from "@/components/FormTextField";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { RootParamList } from "@/routes";
import { DEFAULT_REGION } from "@/utils/phone";

import { RegionButton } from "./RegionButton";

/** Takes a phone number. The region picker goes back to `returnRoute` with a `region` parameter. */
export function PhoneField<Values extends FieldValues, Output>({
  region,
  returnRoute,
  ...props
}: FormTextFieldProps<Values, Output> & RootParamList["RegionPicker"]) {
  const navigation = useAppNavigation();
  const {
    field: { value, onChange },
  } = useController({ control: props.control, name: props.name });
  const revalidateText = useLatestCallback(() => onChange(value));

  useEffect(() => {
    revalidateText();
  }, [region, revalidateText]);

  // Formatting waits for the blur, because rewriting text during typing moves the caret.
  function formatText() {
    const phone = parsePhoneNumberFromString(value, region);
    if (phone?.isValid()) {
      onChange(
        phone.country === region
          ? phone.formatNational()
          : phone.formatInternational(),
      );
    }
  }

  return (
    <FormTextField
      placeholder={region === DEFAULT_REGION ? "0803 123 4567" : undefined}
      inputMode="tel"
      autoComplete="tel"
      leading={
        <RegionButton
          region={region}
          onPress={() =>
            navigation.navigate("RegionPicker", { returnRoute, region })
          }
        />
      }
      onBlur={formatText}
      {...props}
    />
  );
}
