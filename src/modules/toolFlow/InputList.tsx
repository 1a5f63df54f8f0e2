import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, ListRow, Row, RowGroup } from '@/components/ui';
import { formatByteSize } from '@/i18n/quantities';
import { spacing } from '@/theme';

import { ImageThumbnail, PdfThumbnail } from './ToolFilePreview';
import type { ToolInputs } from './types';

export function InputList({ inputs }: { inputs: ToolInputs }): ReactElement {
  const { t } = useTranslation(['pdfTools', 'documents']);
  return (
    <RowGroup>
      {inputs.list.map(({ key, title: name, sizeBytes, source, info }, index) => (
        <ListRow
          key={key}
          title={name}
          subtitle={[
            info && t('documents:pageCount', { count: info.pageSizes.length }),
            formatByteSize(sizeBytes),
          ]
            .filter(Boolean)
            .join(' · ')}
          leading={
            info?.pageSizes[0] ? (
              <PdfThumbnail source={source} pageSize={info.pageSizes[0]} />
            ) : (
              <ImageThumbnail path={source.path} />
            )
          }
          trailing={
            <Row style={styles.buttons}>
              {index > 0 && (
                <IconButton
                  icon={ArrowUp}
                  color="textSecondary"
                  label={t('input.moveUp', { name })}
                  onPress={() => inputs.moveUp(index)}
                />
              )}
              <IconButton
                icon={X}
                color="textSecondary"
                label={t('input.remove', { name })}
                onPress={() => inputs.remove(index)}
              />
            </Row>
          }
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 0, marginHorizontal: -spacing.md } });
