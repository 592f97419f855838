import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useEffectEvent } from 'react';

/** Whoever wants Android's Back before the navigator gets it. The last to ask is served. */
export const BackClaims = createContext(new Set<() => void>());

/** Takes Android's Back for as long as a handler is given and this screen is the one shown. */
export function useBack(handler: (() => void) | undefined): void {
  const claims = useContext(BackClaims);
  const isClaiming = useIsFocused() && handler !== undefined;
  const handle = useEffectEvent(() => handler?.());

  useEffect(() => {
    if (!isClaiming) return;
    const claim = (): void => handle();
    claims.add(claim);
    return () => void claims.delete(claim);
  }, [claims, isClaiming]);
}
