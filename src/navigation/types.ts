import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccountRoutes } from '@/features/account/routes';
import type { ApplicationsRoutes } from '@/features/applications/routes';
import type { BackupRoutes } from '@/features/backup/routes';
import type { CalculatorsRoutes } from '@/features/calculators/routes';
import type { CameraRoutes } from '@/features/camera/routes';
import type { DataExportRoutes } from '@/features/dataExport/routes';
import type { DiaryRoutes } from '@/features/diary/routes';
import type { ImageToolsRoutes } from '@/features/imageTools/routes';
import type { LockRoutes } from '@/features/lock/routes';
import type { MapsRoutes } from '@/features/maps/routes';
import type { MeasureRoutes } from '@/features/measure/routes';
import type { PassesRoutes } from '@/features/passes/routes';
import type { PdfToolsRoutes } from '@/features/pdfTools/routes';
import type { PdfViewerRoutes } from '@/features/pdfViewer/routes';
import type { RecordsRoutes } from '@/features/records/routes';
import type { RemindersRoutes } from '@/features/reminders/routes';
import type { ReportsRoutes } from '@/features/reports/routes';
import type { ScannerRoutes } from '@/features/scanner/routes';
import type { SearchRoutes } from '@/features/search/routes';
import type { SettingsRoutes } from '@/features/settings/routes';
import type { SharesRoutes } from '@/features/shares/routes';
import type { SurveyRoutes } from '@/features/survey/routes';
import type { VillageMapsRoutes } from '@/features/villageMaps/routes';
import type { VisitsRoutes } from '@/features/visits/routes';
import type { VoiceNotesRoutes } from '@/features/voiceNotes/routes';
import type { WorkRoutes } from '@/features/work/routes';

export type TabRoutes = Record<'Home' | 'Tools' | 'Records' | 'Work' | 'Settings', undefined>;

type AllRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & ApplicationsRoutes &
  CalculatorsRoutes &
  CameraRoutes &
  DataExportRoutes &
  DiaryRoutes &
  ImageToolsRoutes &
  LockRoutes &
  MapsRoutes &
  MeasureRoutes &
  PdfToolsRoutes &
  PdfViewerRoutes &
  RemindersRoutes &
  ReportsRoutes &
  ScannerRoutes &
  SearchRoutes &
  SettingsRoutes &
  VisitsRoutes &
  VoiceNotesRoutes &
  AccountRoutes &
  BackupRoutes &
  SharesRoutes &
  SurveyRoutes &
  PassesRoutes &
  RecordsRoutes &
  VillageMapsRoutes &
  WorkRoutes;

export type RootRoutes = { [Name in keyof AllRoutes]: AllRoutes[Name] };

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

/**
 * A feature's screens by route name. Each is returned by a function, so that Metro's inline
 * requires evaluate a screen's modules only when it is first opened.
 */
export type ScreenTable<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]: () => ComponentType<ScreenProps<Name>>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the same
    interface RootParamList extends RootRoutes {}
  }
}
