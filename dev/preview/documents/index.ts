import type { DocumentPorts } from '@/ports/documents';
import type { PlatformPorts } from '@/ports/platform';

export function createPreviewDocumentPorts(_platform: PlatformPorts): DocumentPorts {
  return {};
}
