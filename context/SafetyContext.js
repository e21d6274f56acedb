import { createContext, use } from 'react';

export const SafetyContext = createContext(null);

/** Returns `{ blockedUserIds, isHidden, showReportSheet }`, which SafetyProvider computes once for all. */
export function useSafety() {
  return use(SafetyContext);
}
