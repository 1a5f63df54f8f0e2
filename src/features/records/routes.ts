import type { ScreenTable } from '@/navigation/types';

export type RecordsRoutes = Record<never, never>;

export const recordsScreens: ScreenTable<RecordsRoutes> = {};
