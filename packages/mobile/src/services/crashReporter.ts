import Bugsnag from "@bugsnag/expo";

import { redactCrashReport } from "./redactCrashReport";

export type CrashReporter = {
  setUserId: (userId: string | undefined) => void;
  reportError: (error: unknown) => void;
};

/** Also installs Bugsnag's handlers for uncaught errors and unhandled rejections. */
export function startBugsnag(apiKey: string): CrashReporter {
  const client = Bugsnag.start({
    apiKey,
    // Request, log and error breadcrumbs would carry URLs and unredacted messages.
    enabledBreadcrumbTypes: ["state"],
    logger: null,
    onError: redactCrashReport,
  });
  return {
    setUserId: (userId) => client.setUser(userId),
    reportError: (error) =>
      client.notify(
        error instanceof Error
          ? error
          : new Error("a value that is not an Error was thrown"),
      ),
  };
}
