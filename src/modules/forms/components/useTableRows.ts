import { useMutation } from '@tanstack/react-query';
import { strToU8 } from 'fflate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createFileName, getMimeType } from '@/domain/fileNames';
import { useToast } from '@/hooks/useToast';
import { createTemporaryPath, useServices } from '@/modules/services';

import { createTableCsv } from '../tableCsv';
import { duplicateRow, isRowEmpty, listFilledRows } from '../tableRows';
import type { TableRow, TableSection } from '../types';
import type { FormBinding } from './FormBinding';

export interface TableRows {
  rows: TableRow[];
  /** The row that is open in the sheet. */
  openIndex: number | null;
  openRow: (rowIndex: number) => void;
  /** Closes the sheet and drops any row that was left empty. */
  closeRow: () => void;
  openNewRow: () => void;
  addRows: (addedRows: TableRow[]) => void;
  changeRow: (rowIndex: number, changes: Partial<TableRow>) => void;
  duplicate: (rowIndex: number) => void;
  /** Offers Undo. */
  remove: (rowIndex: number) => void;
  sendCsv: () => void;
}

export function useTableRows(section: TableSection, form: FormBinding): TableRows {
  const { t } = useTranslation(['forms', 'common']);
  const services = useServices();
  const showToast = useToast();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const { values, documentLanguage } = form;
  const rows = values.tables[section.id] ?? [];

  const updateRows = (change: (current: TableRow[]) => TableRow[]): void =>
    form.update(current => ({
      ...current,
      tables: { ...current.tables, [section.id]: change(current.tables[section.id] ?? []) },
    }));

  const addRows = (addedRows: TableRow[]): void =>
    updateRows(current => [...current, ...addedRows]);

  const csvExport = useMutation({
    mutationFn: async () => {
      const path = createTemporaryPath(services, 'csv');
      const title = [section.title[documentLanguage], values.fields.village].join(' ');
      await services.ports.files.write(
        path,
        strToU8(createTableCsv(section, listFilledRows(section, values), documentLanguage)),
      );
      await services.ports.shareSheet.sendFiles([
        { path, name: createFileName(title, 'csv'), mimeType: getMimeType(path) },
      ]);
    },
  });

  return {
    rows,
    openIndex,
    addRows,
    openRow: setOpenIndex,
    closeRow() {
      setOpenIndex(null);
      if (rows.some(isRowEmpty)) updateRows(current => current.filter(row => !isRowEmpty(row)));
    },
    openNewRow() {
      addRows([{ cells: {} }]);
      setOpenIndex(rows.length);
    },
    changeRow: (rowIndex, changes) =>
      updateRows(current =>
        current.map((row, index) => (index === rowIndex ? { ...row, ...changes } : row)),
      ),
    duplicate(rowIndex) {
      updateRows(current => duplicateRow(current, rowIndex));
      setOpenIndex(rowIndex + 1);
    },
    remove(rowIndex) {
      const removedRows = rows.slice(rowIndex, rowIndex + 1);
      const restoreRow = () =>
        updateRows(current => [
          ...current.slice(0, rowIndex),
          ...removedRows,
          ...current.slice(rowIndex),
        ]);
      setOpenIndex(null);
      updateRows(current => current.filter((_row, index) => index !== rowIndex));
      showToast({
        message: t('rows.deleted'),
        action: { label: t('common:undo'), onPress: restoreRow },
      });
    },
    sendCsv: () => csvExport.mutate(),
  };
}
