import type { AppDriver } from "./AppDriver";

/** Presses a control that shares a document, which the browser stand-in downloads. */
export async function shareDocument(app: AppDriver, controlName: string) {
  const [download, response] = await Promise.all([
    app.page.waitForEvent("download"),
    app.page.waitForResponse(
      /\/v1\/(statements|gains-reports|.*shared-receipt)/,
    ),
    app.pressControl(controlName),
  ]);
  const { verificationUrl } = await response.json();
  return {
    fileName: download.suggestedFilename(),
    path: await download.path(),
    verificationUrl,
  };
}
