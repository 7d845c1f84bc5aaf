import { Linking } from "react-native";

export type Links = {
  /**
   * Reports each URL that opens the app, starting with one that launched it.
   * Returns a function that unsubscribes.
   */
  watchUrls: (listener: (url: string) => void) => () => void;
};

export function createLinks(): Links {
  // getInitialURL returns the same URL for as long as the process lives.
  let isInitialUrlRead = false;
  return {
    watchUrls(listener) {
      if (!isInitialUrlRead) {
        isInitialUrlRead = true;
        void Linking.getInitialURL().then((url) => url && listener(url));
      }
      const subscription = Linking.addEventListener("url", ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
