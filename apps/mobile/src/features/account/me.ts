import type { Me } from '@caesura/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { invalidate } from '@/api/cache';
import { call } from '@/api/client';
import { useApiQuery } from '@/api/queries';
import { useAccountId } from '@/api/session';
import { deviceTimeZone } from '@/device/locale';

/** Keeps a device whose clock runs ahead from asking without pause. */
const shortestWait = 30_000;

/** The signed-in account. It is fetched again when the day's reads return. */
export function useMe(): UseQueryResult<Me> {
  return useApiQuery(
    'getMe',
    {},
    {
      enabled: useAccountId() !== null,
      refetchInterval: ({ state: { data } }) =>
        data ? Math.max(Date.parse(data.readsResetAt) - Date.now() + 1000, shortestWait) : false,
    },
  );
}

/** For a tab that shows reads or the plan, both of which change while it is out of sight. */
export function useFreshMe(): UseQueryResult<Me> {
  const me = useMe();
  const { refetch, isEnabled } = me;
  useFocusEffect(
    useCallback(() => {
      if (isEnabled) void refetch({ cancelRefetch: false });
    }, [refetch, isEnabled]),
  );
  return me;
}

/** The day of the read limit follows the device's zone. */
export function useTimeZoneSync(): void {
  const { data: me } = useMe();
  const timeZone = deviceTimeZone();
  const accountElsewhere = me && me.timeZone !== timeZone ? me.id : null;

  useEffect(() => {
    if (!accountElsewhere || !timeZone) return;
    call('updateMe', { body: { timeZone } }).then(
      () => invalidate('getMe'),
      // The next start tries again.
      () => undefined,
    );
  }, [accountElsewhere, timeZone]);
}
