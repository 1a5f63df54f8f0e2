import { type RefObject, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/hooks/usePermission';
import { useToast } from '@/hooks/useToast';
import { useFreshFix } from '@/modules/location';
import type { LocationFix } from '@/ports/location';

import type { MapCanvasHandle } from '../types';

interface UserLocator {
  fix: LocationFix | null;
  isWaiting: boolean;
  /** Asks for the permission if needed, then centres the canvas on the next live fix. */
  locateUser: () => Promise<void>;
}

export function useUserLocator(canvasRef: RefObject<MapCanvasHandle | null>): UserLocator {
  const { t } = useTranslation(['maps', 'common']);
  const showToast = useToast();
  const permission = usePermission('location');
  const [isEnabled, setIsEnabled] = useState(false);
  const [isWaiting, setIsWaiting] = useState(false);
  const { fix, failure } = useFreshFix(isEnabled);

  useEffect(() => {
    if (!isWaiting || !fix) return;
    canvasRef.current?.centerOn(fix);
    setIsWaiting(false);
  }, [isWaiting, fix, canvasRef]);

  useEffect(() => {
    if (!failure) return;
    showToast({ message: t('locate.unavailable'), isError: true });
    setIsWaiting(false);
    setIsEnabled(false);
  }, [failure, showToast, t]);

  async function locateUser() {
    if ((await permission.request()) === 'denied') {
      const action = { label: t('common:openSettings'), onPress: permission.openSettings };
      showToast({ message: t('locate.denied'), action });
      return;
    }
    setIsEnabled(true);
    setIsWaiting(true);
  }

  return { fix, isWaiting, locateUser };
}
