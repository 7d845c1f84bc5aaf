export type IdentityParamList = {
  Identity: undefined;
  VerifyIdentity: undefined;
  UploadIdDocument: undefined;
};
