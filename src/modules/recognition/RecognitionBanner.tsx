export function RecognitionBanner(): null {
  return null;
}
