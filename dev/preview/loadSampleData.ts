import type { Services } from '@/modules/services';
import { createSampleWorkFiles, type SampleDataLoader } from '@dev/sampleData/base/sampleWorkFiles';

const loadersByPath = import.meta.glob<SampleDataLoader>('../sampleData/*.ts', {
  import: 'loadSampleData',
  eager: true,
});

export async function loadSampleData(services: Services, areaNames?: string[]): Promise<void> {
  const workFileIds = await createSampleWorkFiles(services);
  for (const [path, loadArea] of Object.entries(loadersByPath)) {
    if (areaNames?.some(name => path.endsWith(`/${name}.ts`)) ?? true) {
      await loadArea(services, workFileIds);
    }
  }
}
