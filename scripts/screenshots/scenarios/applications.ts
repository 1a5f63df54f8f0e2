import type { Scenario, ScenarioSession } from '../scenario';

async function captureApplications({
  t,
  press,
  capture,
  loadSampleData,
}: ScenarioSession): Promise<void> {
  await press(t('tabs.Work'));
  await press(t('work:sections.applications'));
  await capture('applications.empty');
  await press(t('applications:new'));
  await press(t('save'));
  await capture('application.invalid');
  await press(t('back'));
  await loadSampleData(['applications']);
  await capture('applications.list');
  await press('आवेदक क');
  await capture('application.saved');
}

export const scenarios: Scenario[] = [{ name: 'applications', run: captureApplications }];
