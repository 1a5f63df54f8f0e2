/** Sample tehsils by district code, and sample villages by `district,tehsil`. */
export const REPLICA_PLACES: Record<string, { code: string; value: string }[]> = {
  '141': [
    { code: '00742', value: 'दादरी' },
    { code: '00743', value: 'सदर' },
    { code: '00744', value: 'जेवर' },
  ],
  '141,00743': [
    { code: '120241', value: 'रामपुर' },
    { code: '120242', value: 'सलेमपुर' },
    { code: '120243', value: 'रामपुर' },
    { code: '120244', value: 'नवादा' },
    { code: '120245', value: `<b>"नया"</b> गाँव');` },
  ],
  '141,00742': [{ code: '120101', value: 'बिसरख' }],
  '141,00744': [{ code: '120401', value: 'किशोरपुर' }],
};
