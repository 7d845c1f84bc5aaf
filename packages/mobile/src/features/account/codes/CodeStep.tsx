import type { ComponentProps } from "react";

import { Screen } from "@/components/Screen";
import type { ScreenHeaderProps } from "@/components/ScreenHeader";
import { ScreenIntro } from "@/components/ScreenIntro";

import { CodeEntry } from "./CodeEntry";

const TITLES = { email: "Check your e-mail", sms: "Check your phone" };

type CodeStepProps = ComponentProps<typeof CodeEntry> & {
  header: ScreenHeaderProps;
  channel: keyof typeof TITLES;
  message: string;
};

/** A whole screen that takes a code which has already been sent. */
export function CodeStep({
  header,
  channel,
  message,
  ...entryProps
}: CodeStepProps) {
  return (
    <Screen {...header}>
      <ScreenIntro title={TITLES[channel]} message={message} />
      <CodeEntry {...entryProps} />
    </Screen>
  );
}
