import { spawn } from "node:child_process";
import path from "node:path";

import getPort from "get-port";
import waitOn from "wait-on";

export const SERVER_DIRECTORY = path.resolve(__dirname, "../../../server");
const START_TIMEOUT_MS = 180_000;

/** Starts the seeded dev server on an in-memory database and a free port. */
export async function startServer(extraArguments: string[] = []) {
  const port = await getPort();
  const serverProcess = spawn(
    "poetry",
    [
      "run",
      "python",
      "-m",
      "dev",
      "--in-memory",
      "--port",
      String(port),
      ...extraArguments,
    ],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  const earlyExit = new Promise((_resolve, reject) => {
    serverProcess.on("exit", (exitCode) =>
      reject(new Error(`dev server ended with exitCode=${exitCode}`)),
    );
  });
  const stopServer = () => serverProcess.kill("SIGKILL");
  try {
    await Promise.race([
      earlyExit,
      waitOn({
        resources: [`tcp:127.0.0.1:${port}`],
        timeout: START_TIMEOUT_MS,
      }),
    ]);
  } catch (error) {
    stopServer();
    throw error;
  }
  return { url: `http://localhost:${port}`, stopServer };
}
