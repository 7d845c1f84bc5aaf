import type { TextInputProps } from "react-native";

export const EMAIL_INPUT_PROPS = {
  placeholder: "name@example.com",
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies TextInputProps;
