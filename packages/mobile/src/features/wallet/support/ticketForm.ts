import type { SupportContactResponse } from "@canji/api-client";
import * as z from "zod/mini";

// Until the limits have loaded, only the server enforces them.
function createTextField(emptyMessage: string, limit = Infinity) {
  return z
    .string()
    .check(
      z.trim(),
      z.minLength(1, emptyMessage),
      z.maxLength(limit, `That’s too long. Use up to ${limit} characters.`),
    );
}

export function createMessageSchema(
  limits: SupportContactResponse | undefined,
) {
  return z.object({
    body: createTextField("Write a message first.", limits?.maxMessageLength),
  });
}

export function createTicketSchema(limits: SupportContactResponse | undefined) {
  return z.object({
    subject: createTextField("Add a short subject.", limits?.maxSubjectLength),
    ...createMessageSchema(limits).shape,
  });
}
