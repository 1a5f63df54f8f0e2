import type { BackendConfig } from '@/ports/backend';

import { version } from '../../package.json';

export interface TileServer {
  /** An HTTPS address with `{z}`, `{x}` and `{y}` placeholders. */
  urlTemplate: string;
  attribution: string;
  maxZoom: number;
}

interface BuildConfig {
  version: string;
  /** Imagery that the publisher is licensed to show and cache, or null for none. */
  tileServer: TileServer | null;
  /** The Firebase project, or null for a build without accounts, sharing and backup. */
  backend: BackendConfig | null;
}

/** The publisher edits these values before a release; see docs/release.md. */
export const buildConfig: BuildConfig = {
  version,
  tileServer: null,
  backend: null,
};
