import type {
  AssetCode,
  OrderRequest,
  OrderResponse,
  ScheduledPayment,
  ScheduleResponse,
} from "@canji/api-client";

export type Recurrence = Pick<
  ScheduleResponse,
  "frequency" | "startDate" | "dayOfMonth"
>;

/** A purchase or sale of `assetCode` against Naira. */
export type NairaTrade = Pick<OrderRequest, "type" | "assetCode">;

export type OrderTrigger = Required<Omit<OrderRequest, "fromAmount" | "pin">>;

/** When a form's payment is made. A form without one pays now. */
export type Timing =
  | { kind: "order"; trigger: OrderTrigger }
  | { kind: "repeat"; recurrence: Recurrence };

export type AutomationParamList = {
  /** Sets the `timing` parameter of `returnRoute`. */
  When: {
    returnRoute: "PayBill" | "Trade" | "Transfer" | "Withdraw";
    timing: Timing | undefined;
    cost: { amount: string; code: AssetCode };
    trade?: NairaTrade;
  };
  ComingUp: undefined;
  Instruction: { instructionId: string };
  InstructionResult: { instructionId: string };
  ApproveInstructions: undefined;
  /** Edits `schedule`, or repeats a payment that was made at `paidAt`. */
  Repeat:
    | { schedule: ScheduleResponse }
    | { payment: ScheduledPayment; paidAt: string };
  EditOrder: { order: OrderResponse };
  CashOut: { assetCode: AssetCode; bankAccountId?: string };
  NewPriceAlert: { assetCode: AssetCode };
  PriceAlert: { alertId: string };
};
