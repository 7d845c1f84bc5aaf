import { File } from "expo-file-system";

import { nativeSharing } from "./sharing";

jest.mock("expo-file-system", () => ({
  File: jest.fn(() => ({ write: jest.fn() })),
  Paths: { cache: "file:///cache/" },
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

it.each([
  ["scan[1].pdf", "scan_1_.pdf"],
  ["Receipt | GTBank^.pdf", "Receipt _ GTBank_.pdf"],
  ["Ọlá’s ID #2.pdf", "Ọlá’s ID #2.pdf"],
])("shares %s as %s", async (name, expectedName) => {
  await nativeSharing.shareFile({
    name,
    mimeType: "application/pdf",
    contents: "",
  });

  expect(File).toHaveBeenLastCalledWith("file:///cache/", expectedName);
});
