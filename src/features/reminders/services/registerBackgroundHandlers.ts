import type { Services } from '@/modules/services';
import type { Ports } from '@/ports/types';

export function registerBackgroundHandlers(
  _ports: Ports,
  _getServices: () => Promise<Services>,
): void {}
