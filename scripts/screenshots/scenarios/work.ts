import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'empty',
    run: async ({ t, press, capture, loadSampleData }) => {
      await loadSampleData();
      await press(t('tabs.Work'));
      await capture('work.empty');
    },
  },
];
