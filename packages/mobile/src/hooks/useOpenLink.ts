import type { LinkRoute } from "@/routes/links";
import { useAppDispatch } from "@/store/hooks";
import { linkReceived } from "@/store/linkSlice";

/** Returns a function that opens a route of the linking table as soon as the wallet is unlocked. */
export function useOpenLink() {
  const dispatch = useAppDispatch();
  return (route: LinkRoute) => void dispatch(linkReceived(route));
}
