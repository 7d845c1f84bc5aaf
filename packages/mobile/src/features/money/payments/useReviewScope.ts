import { useLayoutEffect, useRef, useState } from "react";

/**
 * Identifies one uninterrupted showing of one payment request, which is null while none can be paid.
 * A callback checks the `isCurrent` of its own render after each asynchronous step.
 */
export function useReviewScope(request: string | null) {
  const [scope, setScope] = useState({ request, id: 0 });
  if (scope.request !== request) {
    setScope({ request, id: request === null ? scope.id : scope.id + 1 });
  }

  const currentScopeRef = useRef<typeof scope>(null);
  useLayoutEffect(() => {
    currentScopeRef.current = scope.request === null ? null : scope;
    return () => {
      currentScopeRef.current = null;
    };
  }, [scope]);

  return { id: scope.id, isCurrent: () => currentScopeRef.current === scope };
}
