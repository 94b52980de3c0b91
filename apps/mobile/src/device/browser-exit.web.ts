import { useIsFocused, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { gateHistory } from './history-gate';
import type { UseBrowserExitGuard } from './types';

export const useBrowserExitGuard: UseBrowserExitGuard = (isGuarded, ask) => {
  const isFocused = useIsFocused();
  const path = usePathname();

  useEffect(() => {
    if (!isGuarded) return;
    const guard = new AbortController();
    const { signal } = guard;
    let entry: unknown = history.state;

    // Back cannot be cancelled. It is hidden from the router, and the entry is put back.
    const undoStep = (event: PopStateEvent): void => {
      if (location.pathname === path) {
        entry = history.state;
        return;
      }
      event.stopImmediatePropagation();
      history.pushState(entry, '', path);
      ask(() => history.back());
    };

    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    if (isFocused) gateHistory(undoStep, signal);
    return () => guard.abort();
  }, [isGuarded, isFocused, path, ask]);
};
