import { accountScreens } from '@/features/account/routes';
import { applicationsScreens } from '@/features/applications/routes';
import { backupScreens } from '@/features/backup/routes';
import { calculatorsScreens } from '@/features/calculators/routes';
import { cameraScreens } from '@/features/camera/routes';
import { dataExportScreens } from '@/features/dataExport/routes';
import { diaryScreens } from '@/features/diary/routes';
import { imageToolsScreens } from '@/features/imageTools/routes';
import { lockScreens } from '@/features/lock/routes';
import { mapsScreens } from '@/features/maps/routes';
import { measureScreens } from '@/features/measure/routes';
import { passesScreens } from '@/features/passes/routes';
import { pdfToolsScreens } from '@/features/pdfTools/routes';
import { pdfViewerScreens } from '@/features/pdfViewer/routes';
import { recordsScreens } from '@/features/records/routes';
import { remindersScreens } from '@/features/reminders/routes';
import { reportsScreens } from '@/features/reports/routes';
import { scannerScreens } from '@/features/scanner/routes';
import { searchScreens } from '@/features/search/routes';
import { settingsScreens } from '@/features/settings/routes';
import { sharesScreens } from '@/features/shares/routes';
import { surveyScreens } from '@/features/survey/routes';
import { villageMapsScreens } from '@/features/villageMaps/routes';
import { visitsScreens } from '@/features/visits/routes';
import { voiceNotesScreens } from '@/features/voiceNotes/routes';
import { workScreens } from '@/features/work/routes';

export const stackScreens = {
  ...applicationsScreens,
  ...calculatorsScreens,
  ...cameraScreens,
  ...dataExportScreens,
  ...diaryScreens,
  ...imageToolsScreens,
  ...lockScreens,
  ...mapsScreens,
  ...measureScreens,
  ...pdfToolsScreens,
  ...pdfViewerScreens,
  ...remindersScreens,
  ...reportsScreens,
  ...scannerScreens,
  ...searchScreens,
  ...settingsScreens,
  ...visitsScreens,
  ...voiceNotesScreens,
  ...accountScreens,
  ...backupScreens,
  ...sharesScreens,
  ...surveyScreens,
  ...passesScreens,
  ...recordsScreens,
  ...villageMapsScreens,
  ...workScreens,
};
