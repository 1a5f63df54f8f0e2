/** The corners of a field of about a quarter hectare near Lucknow, in walking order. */
export const SAMPLE_WALK = [
  { lat: 26.85022, lng: 80.949722, accuracyM: 3 },
  { lat: 26.850292, lng: 80.950243, accuracyM: 4 },
  { lat: 26.849858, lng: 80.950316, accuracyM: 3 },
  { lat: 26.849772, lng: 80.949789, accuracyM: 3 },
] as const;
