import { ImageManipulator } from "expo-image-manipulator";

import { convertPhotoIfNeeded } from "./photoConversion";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const LIMITS = {
  maxBytes: 5_000_000,
  contentTypes: ["image/jpeg", "application/pdf"],
};

function mockPhoto(width = 3024, height = 4032) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async () => ({ uri: "converted" }),
  };
  const context = {
    release: jest.fn(),
    resize: jest.fn(() => context),
    renderAsync: jest.fn(async () => image),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

function convertFile(mimeType, size = 1000) {
  return convertPhotoIfNeeded(
    { uri: "original", name: "id", mimeType, size },
    LIMITS,
  );
}

it.each([
  ["image/heic", 1000, "converted"],
  ["image/jpeg", 5_000_001, "converted"],
  ["image/jpeg", 5_000_000, "original"],
  ["application/pdf", 5_000_001, "original"],
])("uploads %s of %d bytes as the %s file", async (mimeType, size, uri) => {
  mockPhoto();

  expect(await convertFile(mimeType, size)).toMatchObject({ uri });
});

it.each([
  [3024, 4032, 1800],
  [4032, 3024, 2400],
  [800, 600, 800],
])("resizes %d×%d to a width of %d", async (width, height, expectedWidth) => {
  const { resize } = mockPhoto(width, height);

  await convertFile("image/heic");

  expect(resize).toHaveBeenCalledWith({ width: expectedWidth });
});

it("keeps a photo that the phone cannot decode", async () => {
  mockPhoto().renderAsync.mockRejectedValue(new Error("unsupported format"));

  expect(await convertFile("image/heic")).toMatchObject({ uri: "original" });
});
