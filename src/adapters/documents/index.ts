import type { DocumentPorts } from '@/ports/documents';
import type { PlatformPorts } from '@/ports/platform';

export function createDocumentPorts(_platform: PlatformPorts): DocumentPorts {
  return {};
}
