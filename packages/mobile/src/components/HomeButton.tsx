import { useAppNavigation } from "@/hooks/useAppNavigation";

import { Button } from "./Button";

/** Closes every screen above the tabs. */
export function HomeButton() {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Back to Home"
      onPress={() => navigation.popTo("Tabs", { screen: "Home" })}
    />
  );
}
