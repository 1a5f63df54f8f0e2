import { useEffect, useRef } from 'react';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLatest } from '@/hooks/useLatest';
import { useToast } from '@/hooks/useToast';
import { useAccount } from '@/modules/account';
import { usePorts } from '@/ports/PortsContext';
import { MediaStoreError } from '@contracts/mediaStore';

import { createOwnerChanges } from '../services/backupState';
import { isAutomaticBackupDue } from '../services/isAutomaticBackupDue';
import { useBackupJob } from './useBackupJob';
import { useBackupState, useBackupStateUpdate } from './useBackupState';

const CHECK_INTERVAL_MS = 60_000;
/** The pause after an attempt that failed or that the user stopped. */
const RETRY_DELAY_MS = 30 * 60_000;

/** The first account that signs in on this phone owns its data, until the user says otherwise. */
function useFirstOwner(): void {
  const { data: account } = useAccount();
  const hasNoOwner = useBackupState().data?.owner === null;
  const { mutate: updateState } = useBackupStateUpdate();
  useEffect(() => {
    if (account && hasNoOwner) updateState(createOwnerChanges(account));
  }, [account, hasNoOwner, updateState]);
}

/** Starts the day's backup while the app is open, if the user has turned that on. */
export function useAutomaticBackup(): void {
  useFirstOwner();
  const ports = usePorts();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { start } = useBackupJob();
  const { data: state } = useBackupState();
  const automaticMode = state?.automaticMode ?? 'off';
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const nextAttemptAtMsRef = useRef(0);

  const startIfDueRef = useLatest(async (): Promise<void> => {
    const isDue = await isAutomaticBackupDue(ports);
    if (!isDue || ports.clock.now().getTime() < nextAttemptAtMsRef.current) return;
    nextAttemptAtMsRef.current = Infinity;
    const job = await start({ kind: 'backup', isWifiOnly: automaticMode === 'wifi' });
    nextAttemptAtMsRef.current = ports.clock.now().getTime() + RETRY_DELAY_MS;
    // Only a full quota needs the user to act. The Backup screen shows any other failure.
    if (
      job?.status === 'failed' &&
      job.error instanceof MediaStoreError &&
      job.error.kind === 'QuotaFull'
    )
      showToast({ message: getErrorMessage(job.error), isError: true });
  });

  useEffect(() => {
    if (automaticMode === 'off' || !isOnline || !isInForeground) return;
    void startIfDueRef.current();
    const timer = setInterval(() => void startIfDueRef.current(), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [automaticMode, isOnline, isInForeground, startIfDueRef]);
}
