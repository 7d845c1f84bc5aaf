import { POPULAR_TLDS, run } from "@zootools/email-spell-checker";

import { emailSchema } from "./contactSchemas";

// The library's own lists would correct mtn.com to msn.com, and .ng to .nl.
const DOMAINS = [
  "gmail.com",
  "hotmail.com",
  "icloud.com",
  "mail.com",
  "outlook.com",
  "protonmail.com",
  "yahoo.co.uk",
  "yahoo.com",
  "ymail.com",
];
const TOP_LEVEL_DOMAINS = [
  ...POPULAR_TLDS,
  "ng",
  "com.ng",
  "edu.ng",
  "gov.ng",
  "org.ng",
];

/** Returns the address that `text` was probably meant to be, if its domain looks mistyped. */
export function suggestEmail(text: string): string | undefined {
  const { data } = emailSchema.safeParse({ email: text });
  return (
    data &&
    run({
      email: data.email,
      domains: DOMAINS,
      topLevelDomains: TOP_LEVEL_DOMAINS,
    })?.full
  );
}
