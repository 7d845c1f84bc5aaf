import type { OperatorResponse } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { Text } from "@/components/Text";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { maxFontScales } from "@/theme";

export function ConsentLine({ operator }: { operator?: OperatorResponse }) {
  // A name that ends in "Ltd." would otherwise give the sentence two full stops.
  const legalName = operator?.legalName?.replace(/\.$/, "");
  return (
    <Text
      variant="caption"
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={maxFontScales.inline}
    >
      By continuing, you accept the{" "}
      <DocumentLink label="Terms of use" url={operator?.termsUrl} /> and{" "}
      <DocumentLink label="Privacy notice" url={operator?.privacyUrl} />
      {legalName ? ` of ${legalName}.` : "."}
    </Text>
  );
}

/** Until `url` has loaded, the link opens About, which can retry. */
function DocumentLink({ label, url }: { label: string; url?: string }) {
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  return (
    <Text
      role="link"
      variant="label"
      color="link"
      style={styles.link}
      onPress={() => (url ? void openUrl(url) : navigation.navigate("About"))}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
});
