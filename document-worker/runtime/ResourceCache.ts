import type { Resource } from './JobContext';

const RELEASE_DELAY_MS = 15_000;

export class ResourceCache {
  private readonly values = new Map<Resource<unknown>, Promise<unknown>>();
  private releaseTimeout?: ReturnType<typeof setTimeout>;

  getResource<Value>(resource: Resource<Value>): Promise<Value> {
    let value = this.values.get(resource);
    if (!value) {
      value = resource.load();
      this.values.set(resource, value);
      // A failed load is retried by the next job.
      value.catch(() => this.values.delete(resource));
    }
    return value as Promise<Value>;
  }

  scheduleRelease(): void {
    this.releaseTimeout = setTimeout(() => this.releaseResources(), RELEASE_DELAY_MS);
  }

  cancelRelease(): void {
    clearTimeout(this.releaseTimeout);
  }

  private releaseResources(): void {
    for (const [resource, value] of this.values) {
      if (!resource.release) continue;
      this.values.delete(resource);
      void value.then(resource.release);
    }
  }
}
