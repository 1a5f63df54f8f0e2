import type { ScreenTable } from '@/navigation/types';

import type { ReportSource } from './reportContent';
import { ReportFormScreen } from './screens/ReportFormScreen';
import { ReportPreviewScreen } from './screens/ReportPreviewScreen';
import { ReportScreen } from './screens/ReportScreen';
import type { TemplateId } from './templates';

export interface ReportsRoutes {
  Report: ReportSource | undefined;
  /** A saved report, the report behind a PDF item, or a new report. */
  ReportForm:
    { reportId: string } | { itemId: string } | ({ templateId: TemplateId } & ReportSource);
  ReportPreview: { itemId: string };
}

export const reportsScreens: ScreenTable<ReportsRoutes> = {
  Report: () => ReportScreen,
  ReportForm: () => ReportFormScreen,
  ReportPreview: () => ReportPreviewScreen,
};
