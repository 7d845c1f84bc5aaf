import type { SupportContactResponse } from "@canji/api-client";
import { maxLength, minLength, object, string, trim } from "zod/mini";

// Until the limits have loaded, only the server enforces them.
function createTextField(emptyMessage: string, limit = Infinity) {
  return string().check(
    trim(),
    minLength(1, emptyMessage),
    maxLength(limit, `That’s too long. Use up to ${limit} characters.`),
  );
}

export function createMessageSchema(
  limits: SupportContactResponse | undefined,
) {
  return object({
    body: createTextField("Write a message first.", limits?.maxMessageLength),
  });
}

export function createTicketSchema(limits: SupportContactResponse | undefined) {
  return object({
    subject: createTextField("Add a short subject.", limits?.maxSubjectLength),
    ...createMessageSchema(limits).shape,
  });
}
