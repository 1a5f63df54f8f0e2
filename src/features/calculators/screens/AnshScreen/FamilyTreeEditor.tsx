import Network from 'lucide-react-native/icons/network';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, RowGroup, StateView, Text, ValueRow } from '@/components/ui';
import {
  type FamilyMember,
  formatShare,
  type RecordedArea,
  removeMember,
  upsertMember,
} from '@/domain/ansh';
import { distributeFamilyTree, type FamilyTreeInput, getTotalArea } from '@/modules/familyTrees';
import type { UnitFormatter } from '@/modules/units';

import { AreaField } from '../../components/AreaField';
import { useUndoableChange } from '../../hooks/useUndoableChange';
import { MemberRow } from './MemberRow';
import { MemberSheet, type MemberTarget } from './MemberSheet';

interface FamilyTreeEditorProps {
  input: FamilyTreeInput;
  units: UnitFormatter;
  onChange: (input: FamilyTreeInput) => void;
}

export function FamilyTreeEditor({ input, units, onChange }: FamilyTreeEditorProps): ReactElement {
  const { t } = useTranslation('calculators');
  const [target, setTarget] = useState<MemberTarget | null>(null);
  const changeWithUndo = useUndoableChange(input, onChange);
  const { members } = input;
  const tree = { ...input, bighaM2: units.bighaM2 };
  const totalArea = getTotalArea(tree);
  const { rows, overallocatedParents, unallocatedShare, unallocatedArea } =
    distributeFamilyTree(tree);
  const isOverallocated = overallocatedParents.length > 0;

  const addHolder = (): void => setTarget({ parentId: null });
  const handleRemove = (member: FamilyMember): void =>
    changeWithUndo(
      { ...input, members: removeMember(members, member.id) },
      t('familyTree.removed', { name: member.name }),
    );
  const formatPart = (shareText: string, area: RecordedArea | null): string =>
    area ? `${shareText} · ${units.formatArea(area.areaM2, 'hectare')}` : shareText;

  return (
    <>
      <AreaField
        label={t('ansh.totalArea')}
        value={input}
        onChange={changes => onChange({ ...input, ...changes })}
      />
      {members.length === 0 ? (
        <StateView
          icon={Network}
          title={t('familyTree.emptyTitle')}
          message={t('familyTree.emptyMessage')}
          action={{ label: t('familyTree.addHolder'), icon: UserPlus, onPress: addHolder }}
        />
      ) : (
        <>
          {overallocatedParents.map(parent => (
            <Banner
              key={parent?.id ?? 'holders'}
              tone="danger"
              message={
                parent
                  ? t('familyTree.heirsOverallocated', { name: parent.name })
                  : t('familyTree.holdersOverallocated')
              }
            />
          ))}
          <RowGroup>
            {rows.map(row => (
              <MemberRow
                key={row.member.id}
                row={row}
                units={units}
                onEdit={() => setTarget({ parentId: row.member.parentId, member: row.member })}
                onAddHeir={() => setTarget({ parentId: row.member.id })}
              />
            ))}
            {!isOverallocated && unallocatedShare.gt(0) && (
              <ValueRow
                label={t('familyTree.unallocated')}
                value={formatPart(formatShare(unallocatedShare), unallocatedArea)}
              />
            )}
            {!isOverallocated && (
              <ValueRow label={t('familyTree.total')} value={formatPart('1', totalArea)} />
            )}
          </RowGroup>
          <Button
            variant="text"
            icon={UserPlus}
            label={t('familyTree.addHolder')}
            onPress={addHolder}
          />
          <Text variant="caption" color="textSecondary">
            {`${t('familyTree.caution')} ${t('familyTree.roundingNote')} ${units.formatBighaDefinition()}`}
          </Text>
        </>
      )}
      {target && (
        <MemberSheet
          target={target}
          members={members}
          onSave={member => onChange({ ...input, members: upsertMember(members, member) })}
          onRemove={handleRemove}
          onClose={() => setTarget(null)}
        />
      )}
    </>
  );
}
