import type { Plot } from '@/domain/measurement/plot';

/** A plot with all that its PDF prints. It need not be saved. */
export interface PlotRecord {
  plot: Plot;
  title: string;
  workFileId: string | null;
  village: string | null;
  bighaM2: number;
  measuredAt: Date;
}

export interface Measurement extends PlotRecord {
  itemId: string;
  areaM2: number;
}
