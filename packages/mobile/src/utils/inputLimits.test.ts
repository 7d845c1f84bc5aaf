import { MAX_LABEL_LENGTH } from "./inputLimits";
import openApi from "../../../../server/openapi.json";

it("matches the label length that the API accepts", () => {
  const { label } =
    openApi.components.schemas.AddressBookEntryUpdate.properties;

  expect(MAX_LABEL_LENGTH).toBe(label.maxLength);
});
