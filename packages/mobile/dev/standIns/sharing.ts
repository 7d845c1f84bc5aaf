import type { Sharing } from "@/services/sharing";

function downloadFile(name: string, contents: Blob): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(contents);
  link.download = name;
  link.click();
  return Promise.resolve();
}

/** A desktop browser has no share sheet, so whatever is shared is downloaded. */
export const browserSharing: Sharing = {
  shareText: (message) => downloadFile("canji.txt", new Blob([message])),
  shareFile: ({ name, mimeType, contents }) =>
    downloadFile(name, new Blob([contents], { type: mimeType })),
};
