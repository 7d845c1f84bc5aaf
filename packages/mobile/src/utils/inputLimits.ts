/** The API's limit on labels and notes. A test compares it with the OpenAPI file. */
export const MAX_LABEL_LENGTH = 140;
