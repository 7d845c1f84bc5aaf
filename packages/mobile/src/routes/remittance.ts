export type RemittanceParamList = {
  Remittance: undefined;
  RemittanceTransfer: { transferId: string };
};
