export function MeasurementThumbnail(_props: { itemId: string; size: number }): null {
  return null;
}
