import { finishCapture, storeCapture } from '@/features/camera/services/pendingCaptures';
import { createStampLines } from '@/features/camera/services/stampText';
import { createI18n } from '@/i18n/createI18n';
import { formatDateTime } from '@/i18n/dates';
import { loadImageFonts } from '@/imaging/text';
import { updateItem } from '@/modules/items';
import { encodeScene } from '@dev/preview/camera/renderScene';

import type { SampleDataLoader } from './base/sampleWorkFiles';

const PHOTOS = [
  { lat: 26.850214, lng: 80.949871, accuracyM: 4, caption: 'चकरोड के मोड़ पर सिहद्दा पत्थर' },
  { lat: 26.850652, lng: 80.950317, accuracyM: 3, caption: 'पूरब की मेड़' },
  { lat: 26.850431, lng: 80.950702, accuracyM: 5, caption: null },
];

export const loadSampleData: SampleDataLoader = async (services, { demarcation }) => {
  const { clock, files, readFont } = services.ports;
  const t = createI18n('hi').getFixedT('hi', 'camera');
  const fonts = await loadImageFonts(readFont);

  for (const [variant, { caption, ...position }] of PHOTOS.entries()) {
    const takenAt = clock.now();
    const fix = { ...position, isMocked: false, timestampMs: takenAt.getTime() };
    const title = t('photoTitle', { dateTime: formatDateTime(takenAt) });
    const stampLines = createStampLines(t, { village: 'खिरिया', gata: '214' }, fix, takenAt);
    const jpeg = await encodeScene({ subject: 'scene', width: 1200, zoom: 1, variant });
    const itemId = await storeCapture(
      services,
      { title, workFileId: demarcation, visitId: null, takenAt, position: fix, stampLines },
      path => files.write(path, jpeg),
    );
    await finishCapture(services, itemId, { fonts, recoveredTitle: title });
    await updateItem(services, itemId, { caption });
  }
};
