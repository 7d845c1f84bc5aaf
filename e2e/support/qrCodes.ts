import { execFileSync } from "node:child_process";

import { SERVER_DIRECTORY } from "@canji/test-server/src/startServer";
import type { Locator } from "@playwright/test";

const DECODER_SCRIPT = `
import io, sys, zxingcpp
from PIL import Image
print(zxingcpp.read_barcode(Image.open(io.BytesIO(sys.stdin.buffer.read()))).text, end="")
`;

/** Decodes a screenshot of `image` with the decoder of the server's tests. */
export async function decodeQrCode(image: Locator) {
  return execFileSync("poetry", ["run", "python", "-c", DECODER_SCRIPT], {
    cwd: SERVER_DIRECTORY,
    input: await image.screenshot(),
    encoding: "utf8",
  });
}
