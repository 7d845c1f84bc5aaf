export type IdentityParamList = {
  /** With `isForPayment`, a finished step returns to the payment's form. */
  Identity: { isForPayment?: boolean } | undefined;
  VerifyIdentity: undefined;
  UploadIdDocument: undefined;
};
