// The limits are the API's. A test compares them with the OpenAPI file.
export const MAX_LABEL_LENGTH = 140;
export const MAX_NARRATION_LENGTH = 100;
export const MAX_NICKNAME_LENGTH = 40;
