import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Icon, ListRow, Text } from '@/components/ui';
import { useSettings } from '@/modules/settings';
import { SignatureView } from '@/modules/signatures';

import { describeRow, hasRowIssue } from '../tableRows';
import type { TableRow, TableSection } from '../types';

interface RowSummaryProps {
  section: TableSection;
  row: TableRow;
  rowIndex: number;
  onPress: (rowIndex: number) => void;
}

/** Memoised, because every keystroke in the form renders its tables again. */
export const RowSummary = memo(function RowSummary({
  section,
  row,
  rowIndex,
  onPress,
}: RowSummaryProps): ReactElement {
  const { t } = useTranslation('forms');
  const language = useSettings().lang;
  const [title = t('rows.numbered', { number: rowIndex + 1 }), ...details] = describeRow(
    section,
    row,
    language,
  );

  const renderMark = (): ReactElement | undefined => {
    if (hasRowIssue(section, row))
      return <Badge tone="danger" icon={CircleAlert} label={t('rows.correct')} />;
    if (row.signature) return <SignatureView signature={row.signature} width={64} height={32} />;
    return row.photoItemId ? <Icon icon={Camera} color="primary" /> : undefined;
  };

  return (
    <ListRow
      leading={
        <Text variant="label" color="textSecondary">
          {rowIndex + 1}
        </Text>
      }
      title={title}
      subtitle={details.join(' · ')}
      trailing={renderMark()}
      onPress={() => onPress(rowIndex)}
    />
  );
});
