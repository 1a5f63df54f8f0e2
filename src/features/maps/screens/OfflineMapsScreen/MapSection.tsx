import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  ActionSheet,
  Button,
  Card,
  Column,
  type IconComponent,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  SectionHeader,
  type SheetAction,
  Text,
} from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { spacing } from '@/theme';

import type { MapImportKind } from '../../hooks/useMapImports';

export interface SectionProps {
  isImporting: boolean;
  onImport: (kind: MapImportKind) => void;
}

interface MapSectionProps {
  title: string;
  icon: IconComponent;
  rows: { id: string; title: string; subtitle: string; onPress: () => void }[];
  emptyTitle: string;
  emptyMessage: string;
  addLabel: string;
  /** The ways to add a map. */
  actions: SheetAction[];
  isImporting: boolean;
}

export function MapSection(props: MapSectionProps): ReactElement {
  const { title, icon, rows, emptyTitle, emptyMessage, addLabel, actions, isImporting } = props;
  const menu = useDisclosure();
  const buttonProps = { icon: Plus, label: addLabel, isDisabled: isImporting, onPress: menu.open };

  return (
    <>
      <SectionHeader title={title} />
      {rows.length > 0 ? (
        <RowGroup>
          {rows.map(({ id, ...row }) => (
            <ListRow key={id} icon={icon} {...row} />
          ))}
          <Button variant="text" {...buttonProps} />
        </RowGroup>
      ) : (
        <Card style={styles.emptyCard}>
          <Row gap="md" align="flex-start">
            <IconTile icon={icon} isRound size={48} />
            <Column isFlexible>
              <Text variant="label">{emptyTitle}</Text>
              <Text variant="caption" color="textSecondary">
                {emptyMessage}
              </Text>
            </Column>
          </Row>
          <Button variant="secondary" {...buttonProps} />
        </Card>
      )}
      <ActionSheet
        isVisible={menu.isOpen}
        title={addLabel}
        actions={actions}
        onClose={menu.close}
      />
    </>
  );
}

const styles = StyleSheet.create({ emptyCard: { gap: spacing.md } });
