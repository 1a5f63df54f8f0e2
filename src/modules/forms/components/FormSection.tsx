import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useSettings } from '@/modules/settings';
import { spacing } from '@/theme';

import { findFieldIssue, getFieldText } from '../fieldValues';
import { listPrintedFields } from '../printedSections';
import type { Field, FieldSection, Section } from '../types';
import { FieldInput } from './FieldInput';
import type { FormBinding } from './FormBinding';
import { TableEditor } from './TableEditor';

/** The one form behind visits, reports and the diary: it draws any section from its definition. */
export function FormSection({
  section,
  form,
}: {
  section: Section;
  form: FormBinding;
}): ReactElement {
  return section.kind === 'table' ? (
    <TableEditor section={section} form={form} />
  ) : (
    <FieldGroup section={section} form={form} />
  );
}

export function FormField({ field, form }: { field: Field; form: FormBinding }): ReactElement {
  const { values, update, documentLanguage } = form;
  return (
    <FieldInput
      field={field}
      text={getFieldText(field, values, documentLanguage)}
      issue={findFieldIssue(field, values.fields)}
      documentLanguage={documentLanguage}
      onChange={text =>
        update(current => ({ ...current, fields: { ...current.fields, [field.id]: text } }))
      }
    />
  );
}

function FieldGroup({ section, form }: { section: FieldSection; form: FormBinding }): ReactElement {
  const title = section.title[useSettings().lang];
  const [isCollapsed, setIsCollapsed] = useState(section.startsCollapsed);

  if (isCollapsed) {
    const printedFields = listPrintedFields(section.fields, form.values, form.documentLanguage);
    return (
      <RowGroup>
        <ListRow
          title={title}
          subtitle={printedFields.map(({ value }) => value).join(' · ')}
          trailing={<Icon icon={ChevronDown} color="textSecondary" />}
          onPress={() => setIsCollapsed(false)}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <SectionHeader title={title} />
      <Card style={styles.card}>
        {section.fields.map(field => (
          <FormField key={field.id} field={field} form={form} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
