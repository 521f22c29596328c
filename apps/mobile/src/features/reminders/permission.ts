import { useEffect } from 'react';
import { AppState } from 'react-native';
import { askToNotify, isPunctual, mayNotify } from '@/platform/notifications';
import { observable, useObservable } from '@/platform/observable';
import { attempt } from '@/ui';

type Permission = 'asking' | 'refused' | 'late' | 'punctual';

const permission = observable<Permission>('asking');

const settle = async (isAllowed: boolean): Promise<void> =>
  permission.set(!isAllowed ? 'refused' : (await isPunctual()) ? 'punctual' : 'late');

export function askForPermission(): void {
  permission.set('asking');
  attempt(askToNotify().then(settle));
}

/** What the phone lets reminders do. It is read again whenever the member may have been to the phone's settings. */
export function usePermission(): Permission {
  useEffect(() => {
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') attempt(mayNotify().then(settle));
    });
    return () => returning.remove();
  }, []);
  return useObservable(permission);
}
