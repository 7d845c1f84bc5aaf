import type { AppDriver } from "./AppDriver";

/** Captures `<name>-loading` and `<name>-failed` for the screen that `openScreen` opens, then retries. */
export async function captureLoadStates(
  app: AppDriver,
  name: string,
  urlPattern: RegExp,
  openScreen: () => Promise<unknown>,
) {
  let failRequests: () => void;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await app.page.route(urlPattern, (route) =>
    failure.then(() => route.abort()),
  );
  await openScreen();
  await app.captureScreen(`${name}-loading`);
  failRequests();
  await app.getControl("Try again").waitFor();
  await app.captureScreen(`${name}-failed`);
  await app.page.unrouteAll();
  await app.pressControl("Try again");
}
