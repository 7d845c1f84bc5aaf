import { startServer } from "@canji/test-server/src/startServer";

/** Starts one server per worker, so that a test can set rails and advance the clock. */
export default async function startServers({ maxWorkers }) {
  globalThis.testServers = await Promise.all(
    Array.from({ length: maxWorkers }, () => startServer(["--no-seed"])),
  );
  process.env.TEST_SERVER_URLS = globalThis.testServers
    .map((server) => server.url)
    .join(" ");
}
