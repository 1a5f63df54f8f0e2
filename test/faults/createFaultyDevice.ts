import { Mutex } from 'async-mutex';

import { AppError } from '@/domain/AppError';
import type { FileSystem } from '@/ports/files';
import type { SqlConnection } from '@/ports/sql';

export const STORAGE_FAULT_KINDS = ['kill', 'powerLoss', 'fullDisk'] as const;
export const NETWORK_FAULT_KINDS = ['lostRequest', 'lostResponse'] as const;

export interface Fault {
  kind: (typeof STORAGE_FAULT_KINDS | typeof NETWORK_FAULT_KINDS)[number];
  /** A step is a change to a file, the start or commit of a database write, or a request. */
  stepIndex: number;
}

const WRITE_STATEMENT = /^\s*(begin|commit|insert|update|delete)/i;

/** Wraps the storage and network of `ports`, so that a fault can occur at any step of an action. */
export function createFaultyDevice(ports) {
  const { files } = ports as { files: FileSystem };
  // Operations run one at a time, so that a seed always numbers the steps alike.
  const mutex = new Mutex();
  const unflushedPaths = new Set<string>();
  let process = { isKilled: true };
  let plannedFault: Fault | null = null;
  let activeFaultKind: Fault['kind'] | null = null;
  let stepCount = 0;

  function countStep() {
    if (stepCount++ !== plannedFault?.stepIndex) return;
    activeFaultKind = plannedFault.kind;
    if (activeFaultKind === 'kill' || activeFaultKind === 'powerLoss') process.isKilled = true;
  }

  function requireRunning(caller = process) {
    if (caller.isKilled) throw new Error('The process was killed.');
  }

  /** An interrupted write leaves half of its bytes. */
  async function writeBytes(operation: 'write' | 'append', path: string, bytes: Uint8Array) {
    countStep();
    const isInterrupted = process.isKilled || activeFaultKind === 'fullDisk';
    await files[operation](path, isInterrupted ? bytes.subarray(0, bytes.length >> 1) : bytes);
    unflushedPaths.add(path);
    if (isInterrupted) throw new AppError('storageFull', `Writing "${path}" was interrupted.`);
  }

  const asStep =
    operation =>
    async (...parameters) => {
      countStep();
      requireRunning();
      return operation(...parameters);
    };

  const faultyFiles = {
    ...files,
    write: (path, bytes) => writeBytes('write', path, bytes),
    append: (path, bytes) => writeBytes('append', path, bytes),
    copy: async (sourcePath, path) => writeBytes('write', path, await files.read(sourcePath)),
    flush: asStep(path => files.getSize(path).then(() => void unflushedPaths.delete(path))),
    remove: asStep(files.remove),
    move: asStep(async (sourcePath, targetPath) => {
      await files.move(sourcePath, targetPath);
      if (unflushedPaths.delete(sourcePath)) unflushedPaths.add(targetPath);
      else unflushedPaths.delete(targetPath);
    }),
  };

  function createFaultyExecute(connection: SqlConnection): SqlConnection['execute'] {
    let isInTransaction = false;
    return async (statement, parameters) => {
      const isCommit = statement === 'COMMIT';
      // A fault has the same effect at every statement inside a transaction.
      if (WRITE_STATEMENT.test(statement) && (isCommit || !isInTransaction)) countStep();
      requireRunning();
      if (activeFaultKind === 'fullDisk' && WRITE_STATEMENT.test(statement))
        throw new Error('database or disk is full');
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(statement)) isInTransaction = /^BEGIN/.test(statement);
      return connection.execute(statement, parameters);
    };
  }

  const sendHttpRequest = asStep(async request => {
    if (activeFaultKind === 'lostRequest') throw new Error('The network is unreachable.');
    const response = await ports.sendHttpRequest(request);
    if (activeFaultKind === 'lostResponse') throw new Error('The connection was reset.');
    return response;
  });

  return {
    isRunning: () => !process.isKilled,

    /** Returns the ports of a new process. Those of earlier processes reject every call. */
    startProcess() {
      const caller = (process = { isKilled: false });
      const guardOperation =
        operation =>
        (...parameters) =>
          mutex.runExclusive(() => {
            requireRunning(caller);
            return operation(...parameters);
          });
      const fileOperations = Object.entries(faultyFiles).map(([name, operation]) => [
        name,
        name === 'getUri' ? operation : guardOperation(operation),
      ]);
      return {
        ...ports,
        files: Object.fromEntries(fileOperations),
        sendHttpRequest: guardOperation(sendHttpRequest),
        openDatabase: guardOperation(async () => ({
          execute: guardOperation(createFaultyExecute(await ports.openDatabase())),
        })),
      };
    },

    /** A power loss also empties every file that was written and not flushed. */
    async stopProcess({ isPowerLost }: { isPowerLost: boolean }) {
      process.isKilled = true;
      await mutex.waitForUnlock();
      ports.disk.closeConnections();
      if (!isPowerLost) return;
      for (const path of unflushedPaths) {
        if (await files.exists(path)) await files.write(path, new Uint8Array());
      }
      unflushedPaths.clear();
    },

    /** A full disk or a lost connection lasts until `operation` has settled. */
    async runWithFault(fault: Fault | null, operation: () => Promise<unknown>) {
      plannedFault = fault;
      stepCount = 0;
      const [result] = await Promise.allSettled([operation()]);
      const faultKind = activeFaultKind;
      plannedFault = activeFaultKind = null;
      if (result.status === 'rejected' && !faultKind) throw result.reason;
      const isConfirmed = result.status === 'fulfilled' && !process.isKilled;
      return { faultKind, isConfirmed, stepCount };
    },
  };
}
