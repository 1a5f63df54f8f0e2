import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { Column, IconButton, Row, Sheet, Text, Touchable } from '@/components/ui';
import { type MarkPicture, markPictures } from '@/database/schema/markPictures';
import type { Disclosure } from '@/hooks/useDisclosure';
import { useToast } from '@/hooks/useToast';
import { useDatabaseQuery, useServices } from '@/modules/services';
import { ToolInputPicker } from '@/modules/toolFlow';
import { createStyleHook, lightColors, radii, spacing } from '@/theme';

import type { MarkActions } from '../hooks/useMarkEditor';
import { listMarkPictures, setMarkPictureDeleted } from '../services/markPictures';

interface MarkPictureSheetProps extends MarkActions {
  kind: MarkPicture['kind'];
  sheet: Disclosure;
}

/** The kept pictures of a signature or seal, and the way to add one. It closes on selection. */
export function MarkPictureSheet({
  kind,
  sheet,
  addMark,
  addPhoto,
}: MarkPictureSheetProps): ReactElement {
  const { t } = useTranslation(['pdfTools', 'common']);
  const styles = useStyles();
  const services = useServices();
  const showToast = useToast();
  const { data: pictures = [] } = useDatabaseQuery({
    key: ['markPictures', kind],
    tables: [markPictures],
    read: () => listMarkPictures(services, kind),
  });
  const restoration = useMutation({
    mutationFn: (id: string) => setMarkPictureDeleted(services, id, false),
  });
  const deletion = useMutation({
    mutationFn: (id: string) => setMarkPictureDeleted(services, id, true),
    onSuccess: (_result, id) =>
      showToast({
        message: t('marks.pictureDeleted'),
        action: { label: t('common:undo'), onPress: () => restoration.mutate(id) },
      }),
  });

  return (
    <Sheet isVisible={sheet.isOpen} title={t(`marks.pictureTitles.${kind}`)} onClose={sheet.close}>
      <Column gap="md">
        {pictures.map(({ id, path }, index) => (
          <Row key={id}>
            <Touchable
              aria-label={t('marks.usePicture', { number: index + 1 })}
              style={styles.paper}
              onPress={() => {
                sheet.close();
                addMark({ kind: 'photo', path });
              }}
            >
              <Image
                source={{ uri: services.ports.files.getUri(path) }}
                resizeMode="contain"
                style={styles.picture}
              />
            </Touchable>
            <IconButton
              icon={Trash2}
              color="textSecondary"
              label={t('marks.deletePicture', { number: index + 1 })}
              onPress={() => deletion.mutate(id)}
            />
          </Row>
        ))}
        <Text variant="detail" color="textSecondary">
          {t('marks.pictureHint')}
        </Text>
        <ToolInputPicker
          kind="image"
          isMultiple={false}
          onPick={([file]) => {
            sheet.close();
            if (file) addPhoto({ kind, path: file.path });
          }}
        />
      </Column>
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Ink needs white behind it in the dark theme too.
  paper: {
    flex: 1,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.controlBorder,
    backgroundColor: lightColors.surface,
  },
  picture: { height: 64 },
}));
