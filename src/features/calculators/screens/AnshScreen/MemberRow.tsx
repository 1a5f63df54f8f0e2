import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { type MemberShare } from '@/domain/ansh';
import { formatBiswansiCount } from '@/domain/units';
import type { UnitFormatter } from '@/modules/units';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { formatShareProduct } from './describeShares';

/** Deeper generations would leave no width for the name on a small phone. */
const MAX_INDENT_DEPTH = 5;

interface MemberRowProps {
  row: MemberShare;
  units: UnitFormatter;
  onEdit: () => void;
  onAddHeir: () => void;
}

export function MemberRow({ row, units, onEdit, onAddHeir }: MemberRowProps): ReactElement {
  const { t } = useTranslation('calculators');
  const { member, depth, share, isHolder, area } = row;
  const hasShare = share.gt(0);
  const indent = Math.max(0, Math.min(depth, MAX_INDENT_DEPTH) - 1) * spacing.lg;
  const details = [
    member.relation && t(`familyTree.relations.${member.relation}`),
    hasShare && `${t('familyTree.share')} ${formatShareProduct(row)}`,
    !isHolder && t('familyTree.passedToHeirs'),
  ];

  return (
    <Row gap="xxs" style={styles.row}>
      <Touchable
        accessibilityHint={t('familyTree.edit', { name: member.name })}
        onPress={onEdit}
        style={[styles.member, { marginLeft: indent }]}
      >
        {depth > 0 && (
          <View style={styles.branch}>
            <Icon icon={CornerDownRight} color="textSecondary" size={16} />
          </View>
        )}
        <Column isFlexible>
          <Text variant="label" color={isHolder ? 'text' : 'textSecondary'}>
            {member.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
          {hasShare && area && (
            <Row isWrapping align="baseline" style={styles.areas}>
              <Text variant="heading" color="primary">
                {units.formatArea(area.areaM2, 'hectare')}
              </Text>
              <Text variant="caption" color="textSecondary">
                {`${formatBiswansiCount(area.biswansiCount)} ${units.getUnitSymbol('bigha')}`}
              </Text>
            </Row>
          )}
        </Column>
      </Touchable>
      <IconButton
        icon={UserPlus}
        label={t('familyTree.addHeirOf', { name: member.name })}
        color="primary"
        onPress={onAddHeir}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  member: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  branch: { paddingTop: spacing.xxs },
  areas: { rowGap: 0 },
});
