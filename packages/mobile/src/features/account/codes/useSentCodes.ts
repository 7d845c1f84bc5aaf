import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { codeSent, type SentCode } from "@/store/sentCodesSlice";

/** Lets a flow return to a code that is still valid, instead of requesting another. */
export function useSentCodes(flow: "signIn" | "emailVerification") {
  const dispatch = useAppDispatch();
  const sentCodes = useAppSelector((state) => state.sentCodes);

  function findValidCode(email: string): SentCode | undefined {
    const code = sentCodes.find(({ key }) => key === `${flow}:${email}`);
    if (!code) {
      return undefined;
    }
    const { delivery, receivedAt } = code;
    const ageSeconds = (Date.now() - receivedAt) / 1000;
    const resendInSeconds = Math.max(0, delivery.resendInSeconds - ageSeconds);
    return ageSeconds < delivery.expiresInSeconds
      ? { ...code, delivery: { ...delivery, resendInSeconds } }
      : undefined;
  }

  function saveCode(
    email: string,
    code: Pick<SentCode, "delivery" | "phoneSuffix">,
  ): SentCode {
    return dispatch(
      codeSent({ ...code, key: `${flow}:${email}`, receivedAt: Date.now() }),
    ).payload;
  }

  return { findValidCode, saveCode };
}
