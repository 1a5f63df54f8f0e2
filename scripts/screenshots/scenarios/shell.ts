import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'first-launch',
    settings: { hasOnboarded: false },
    run: async ({ t, press, capture }) => {
      await capture('onboarding.start');
      await press(t('onboarding:district'));
      await capture('onboarding.district');
      await press(t('close'));
      await press(t('onboarding:start'));
      await capture('home.empty');
    },
  },
  {
    name: 'tabs',
    run: async ({ t, press, navigate, capture, scrollToEnd, loadSampleData }) => {
      await loadSampleData();
      await capture('home.filled');
      await scrollToEnd();
      await capture('home.filled-end');
      await press(t('tabs.Tools'));
      await capture('tools.list');
      await press(t('tabs.Settings'));
      await capture('settings.list');
      await press(t('settings:textSize'));
      await capture('settings.text-size');
      await press(t('close'));
      await scrollToEnd();
      await capture('settings.list-end');
      for (const routeName of ['Profile', 'About', 'Privacy', 'Licenses'] as const) {
        await navigate(routeName);
        await capture(`${routeName.toLowerCase()}.filled`);
      }
    },
  },
];
