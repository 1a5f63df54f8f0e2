import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Landmark from 'lucide-react-native/icons/landmark';
import Mic from 'lucide-react-native/icons/mic';
import Network from 'lucide-react-native/icons/network';
import ScanLine from 'lucide-react-native/icons/scan-line';
import StickyNote from 'lucide-react-native/icons/sticky-note';

import type { IconComponent } from '@/components/ui';
import type { ItemKind } from '@/database/schema/items';

export const PDF_ITEM_KINDS = ['scan', 'pdf', 'portalPdf', 'report'] as const satisfies ItemKind[];

export const ITEM_ICONS: Record<ItemKind, IconComponent> = {
  photo: Image,
  scan: ScanLine,
  pdf: FileText,
  note: StickyNote,
  voice: Mic,
  measurement: LandPlot,
  portalPdf: Landmark,
  report: FileCheck,
  visit: ClipboardPen,
  familyTree: Network,
};

/** The screen that opens each kind, given the item's id. */
export const ITEM_ROUTES = {
  photo: 'Photo',
  scan: 'PdfViewer',
  pdf: 'PdfViewer',
  note: 'Note',
  voice: 'VoiceNote',
  measurement: 'Measurement',
  portalPdf: 'PdfViewer',
  report: 'PdfViewer',
  visit: 'FieldVisit',
  familyTree: 'Ansh',
} as const satisfies Record<ItemKind, string>;
