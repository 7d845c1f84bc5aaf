import { StackActions } from "@react-navigation/native";
import { useContext, useEffect } from "react";

import { AppLockContext } from "@/features/account/appLock/AppLock";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { findLinkRoute } from "@/routes/links";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { linkOpened, linkReceived } from "@/store/linkSlice";

/** Stores each link that opens the app, whether or not a user is signed in. */
export function useIncomingLinks(): void {
  const { links } = useServices();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      links.watchUrls((url) => {
        const route = findLinkRoute(url);
        if (route) {
          dispatch(linkReceived(route));
        }
      }),
    [dispatch, links],
  );
}

/** Tells a signed-out user why their link has not opened. */
export function usePendingLinkNotice(): void {
  const showToast = useToast();
  const route = useAppSelector((state) =>
    state.session.accessToken === null ? state.link.pendingRoute : null,
  );

  useEffect(() => {
    if (route) {
      showToast("Sign in or sign up to open that link");
    }
  }, [route, showToast]);
}

/** Opens the stored link. Only the wallet's navigator calls this, so the link waits for sign-in. */
export function usePendingLink(): void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const route = useAppSelector((state) => state.link.pendingRoute);
  const isLocked = useContext(AppLockContext);
  // A link arrives before the return to the foreground, which is when the app decides to lock.
  const isForeground = useIsForeground();
  // A payment's outcome resets the stack, which would discard the link's screen.
  const isPaying = useAppSelector(
    (state) => state.connection.isPaymentInFlight,
  );
  const canOpen = isForeground && !isLocked && !isPaying;

  useEffect(() => {
    if (route && canOpen) {
      dispatch(linkOpened());
      // `navigate` would reuse an open screen of the same name, along with its state.
      navigation.dispatch(StackActions.push(route.name, route.params));
    }
  }, [canOpen, dispatch, navigation, route]);
}
