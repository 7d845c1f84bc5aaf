import type { CrashReporter } from "@/services/crashReporter";

export const consoleCrashReporter: CrashReporter = {
  setUserId: () => {},
  reportError: (error) => console.error(error),
};
