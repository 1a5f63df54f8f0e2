import type { Plot } from '@/domain/measurement/plot';

/** A plot with all that its PDF prints. It need not be saved. */
export interface PlotRecord {
  plot: Plot;
  title: string;
  village: string | null;
  bighaM2: number;
  measuredAt: Date;
}

export interface Measurement extends PlotRecord {
  itemId: string;
  workFileId: string | null;
  areaM2: number;
}
