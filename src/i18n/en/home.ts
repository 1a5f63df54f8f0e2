export const home = {
  fasliYear: 'Fasli year {{year}}',
  seasons: {
    kharif: 'Kharif',
    rabi: 'Rabi',
    zaid: 'Zaid',
  },
  measureTitle: 'Measure a plot',
  measureSubtitle: 'Walk it, or place its corners on the map',
  unfinished: 'Unfinished',
  drafts: {
    measurement: 'Continue measuring',
    scan: 'Continue scanning',
  },
  recentFiles: 'Recent files',
  firstFile: 'Start your first work file',
  firstFileHint: 'Keep a matter’s measurements, photos and papers together',
} as const;
