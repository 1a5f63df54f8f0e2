import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, TextField } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { formatDate } from '@/i18n/dates';
import { composeDocument } from '@/modules/documents';
import { usePhotosByPath } from '@/modules/photos';
import { useSettings } from '@/modules/settings';
import { ChipField, ImageThumbnail, OptionsScreen, type ToolFormProps } from '@/modules/toolFlow';
import { usePorts } from '@/ports/PortsContext';

import {
  createPhotoSheet,
  PHOTOS_PER_PAGE_CHOICES,
  type PhotosPerPage,
} from '../services/photoSheet';

const MAX_HEADING_LENGTH = 80;
const MAX_CAPTION_LENGTH = 300;

export function PhotoSheetForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('imageTools');
  const { documentWorker, clock } = usePorts();
  const { lang } = useSettings();
  const [heading, setHeading] = useState<string>(t('photoSheet.defaultHeading'));
  const [photosPerPage, setPhotosPerPage] = useState<PhotosPerPage>(4);
  const [typedCaptions, setTypedCaptions] = useState<Record<string, string>>({});
  const inputs = props.inputs.list;
  const savedPhotos = usePhotosByPath(inputs.map(input => input.path));
  useDiscardGuard(Object.keys(typedCaptions).length > 0 && !props.hasResult);

  const photos = inputs.map(({ key, path }) => {
    const saved = savedPhotos.data?.find(photo => photo.item.path === path);
    const caption = typedCaptions[key] ?? saved?.item.caption ?? '';
    return { key, path, caption, detail: saved?.meta?.stampText.split('\n').join(' · ') };
  });

  const compose = (): void =>
    props.run(async options => {
      const document = {
        language: lang,
        title: heading.trim() || t('photoSheet.defaultHeading'),
        dateLine: formatDate(clock.now()),
        content: createPhotoSheet(photos, photosPerPage),
      };
      return { outputs: [await composeDocument(documentWorker, document, options)] };
    });

  return (
    <OptionsScreen setup={props} onSubmit={savedPhotos.isFetching ? undefined : compose}>
      <TextField
        label={t('photoSheet.heading')}
        maxLength={MAX_HEADING_LENGTH}
        value={heading}
        onChangeText={setHeading}
      />
      <ChipField
        label={t('photoSheet.photosPerPage')}
        options={PHOTOS_PER_PAGE_CHOICES.map(value => ({ value, label: String(value) }))}
        value={photosPerPage}
        onChange={setPhotosPerPage}
      />
      {photos.map(({ key, path, caption }, index) => (
        <Row key={key} gap="md" align="flex-end">
          <ImageThumbnail path={path} />
          <TextField
            isFlexible
            label={t('photoSheet.caption', { number: index + 1 })}
            maxLength={MAX_CAPTION_LENGTH}
            value={caption}
            onChangeText={text => setTypedCaptions({ ...typedCaptions, [key]: text })}
          />
        </Row>
      ))}
    </OptionsScreen>
  );
}
