import type { GetInstructionApiResponse, ScheduleResponse } from "./generated";

// The OpenAPI file declares these unions inline, so the generated client does not name them.
export type Instruction = GetInstructionApiResponse;
export type ScheduledPayment = ScheduleResponse["payment"];
