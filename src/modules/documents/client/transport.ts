export interface WorkerListener {
  onMessage(message: string): void;
  /** The page failed to load or its renderer process is gone. */
  onCrash(): void;
}

export interface WorkerConnection {
  send(message: string): void;
  close(): void;
}

/** Loads a new instance of the worker page, and resolves when it can receive messages. */
export type ConnectWorker = (listener: WorkerListener) => Promise<WorkerConnection>;
