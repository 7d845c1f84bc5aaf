import {
  MAX_LABEL_LENGTH,
  MAX_NARRATION_LENGTH,
  MAX_NICKNAME_LENGTH,
} from "./inputLimits";
import openApi from "../../../../server/openapi.json";

it("matches the label length that the API accepts", () => {
  const { label } =
    openApi.components.schemas.AddressBookEntryUpdate.properties;

  expect(MAX_LABEL_LENGTH).toBe(label.maxLength);
});

it("matches the narration and nickname lengths that the API accepts", () => {
  const { WithdrawalRequest, NicknameRequest } = openApi.components.schemas;

  expect([MAX_NARRATION_LENGTH, MAX_NICKNAME_LENGTH]).toEqual([
    WithdrawalRequest.properties.narration.anyOf[0]?.maxLength,
    NicknameRequest.properties.nickname.anyOf[0]?.maxLength,
  ]);
});
