import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { ToastHost } from '@/components/ToastHost';
import { useBackHandler } from '@/hooks/useBackHandler';
import { IsContentCoveredContext } from '@/hooks/useIsContentCovered';
import { type LockMode, LockModeContext, readLockMode, writeLockMode } from '@/modules/lock';
import { usePorts } from '@/ports/PortsContext';
import { useTheme } from '@/theme';

import { useAutoLock } from '../hooks/useAutoLock';
import { LockScreen } from './LockScreen';

/** Shows nothing until the lock mode is known, and then the lock before its children. */
export function LockGate({ children }: { children: ReactNode }): ReactElement | null {
  const { keyValueStore } = usePorts();
  const { showBoundary } = useErrorBoundary();
  const [lockMode, setLockMode] = useState<LockMode | null>(null);
  useEffect(() => {
    readLockMode(keyValueStore).then(setLockMode, showBoundary);
  }, [keyValueStore, showBoundary]);

  const lockModeState = useMemo(
    () =>
      lockMode && {
        lockMode,
        saveLockMode: async (newMode: LockMode) => {
          await writeLockMode(keyValueStore, newMode);
          setLockMode(newMode);
        },
      },
    [keyValueStore, lockMode],
  );

  if (!lockModeState) return null;
  return (
    <LockModeContext value={lockModeState}>
      <LockedContent isEnabled={lockMode !== 'off'}>{children}</LockedContent>
    </LockModeContext>
  );
}

function LockedContent({
  isEnabled,
  children,
}: {
  isEnabled: boolean;
  children: ReactNode;
}): ReactElement {
  const { appSwitcher, WindowOverlay } = usePorts();
  const { colors } = useTheme();
  const { isLocked, hasUnlocked, isAway, unlock } = useAutoLock(isEnabled);
  useEffect(() => {
    appSwitcher.setContentHidden(isEnabled).catch(console.warn);
  }, [appSwitcher, isEnabled]);
  // Android's back button would otherwise close a screen or sheet under the lock.
  useBackHandler(isLocked && hasUnlocked, () => undefined);

  // After the first unlock the content stays mounted, so that work in progress survives a lock.
  return (
    <>
      <View style={styles.content} aria-hidden={isLocked} collapsable={false}>
        <IsContentCoveredContext value={isLocked}>
          {hasUnlocked && children}
        </IsContentCoveredContext>
      </View>
      {(isLocked || isAway) && (
        <WindowOverlay>
          <View
            testID="content-cover"
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.header }]}
          >
            {isLocked && <LockScreen onUnlock={unlock} />}
            {isLocked && <ToastHost showsOnlyErrors />}
          </View>
        </WindowOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
