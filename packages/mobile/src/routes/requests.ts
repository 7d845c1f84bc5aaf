export type RequestsParamList = {
  PaymentRequest: { requestId: string };
  PaymentRequests: undefined;
  BlockedRequesters: undefined;
  PayPalLink: undefined;
};
