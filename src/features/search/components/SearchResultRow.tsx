import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconTile, Text, Touchable } from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import { ItemThumbnail } from '@/modules/itemViews';
import { createStyleHook, fontFamilies, spacing, type TextVariant } from '@/theme';

import type { TextSegment } from '../services/highlight';
import type { SearchResult } from '../services/searchRecords';

const THUMBNAIL_SIZE = 48;

interface SearchResultRowProps {
  result: SearchResult;
  onPress: () => void;
}

export function SearchResultRow({ result, onPress }: SearchResultRowProps): ReactElement {
  const { t } = useTranslation('work');
  const styles = useStyles();
  const { item, workFileTitle, title, snippet } = result;
  const details = item
    ? [t(`kinds.${item.kind}`), formatDate(item.createdAt), workFileTitle]
    : [t('file.label')];

  const renderSegments = (segments: TextSegment[], variant: TextVariant): ReactElement => (
    <Text variant={variant} numberOfLines={3}>
      {segments.map(({ text, isMatch }, segmentIndex) =>
        isMatch ? (
          <Text key={segmentIndex} variant={variant} color="warning" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {item ? (
        <ItemThumbnail item={item} size={THUMBNAIL_SIZE} />
      ) : (
        <IconTile icon={Folder} size={THUMBNAIL_SIZE} />
      )}
      <Column isFlexible>
        {renderSegments(title, 'label')}
        {snippet.length > 0 && renderSegments(snippet, 'caption')}
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  match: { backgroundColor: colors.warningTint, fontFamily: fontFamilies.semiBold },
}));
