export const survey = {
  columns: {
    no: 'Gata number',
    code: 'Unique code',
    khata: 'Khata',
    landKind: 'Kind of land',
    crop: 'Crop',
    area: 'Area',
    holder: 'Holder',
    share: 'Share',
    decision: 'Decision',
    numbered: 'Column {{number}}',
  },
} as const;
