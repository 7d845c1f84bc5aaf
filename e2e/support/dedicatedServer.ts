import { Simulator } from "@canji/test-server";
import { startServer } from "@canji/test-server/src/startServer";

/** For `test.use`: starts a server per test, so that no other test has changed its seed or clock. */
export const DEDICATED_SERVER = {
  async simulator({ previewUrl }, provideValue) {
    const { url, stopServer } = await startServer([
      "--preview-url",
      previewUrl,
    ]);
    await provideValue(new Simulator(url));
    stopServer();
  },
};
