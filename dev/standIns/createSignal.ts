export interface Signal<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): () => void;
  getListenerCount(): number;
}

export function createSignal<Value>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getListenerCount: () => listeners.size,
  };
}
