export const onboarding = {
  tagline: 'The lekhpal’s field companion',
  points: {
    measure: 'Measure, photograph, scan and report',
    offline: 'Works with no signal and no account',
    adFree: 'No advertisements',
  },
  district: 'Your district (optional)',
  start: 'Get started',
} as const;
