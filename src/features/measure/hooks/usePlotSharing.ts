import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import FileOutput from 'lucide-react-native/icons/file-output';
import Languages from 'lucide-react-native/icons/languages';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui';
import { createFileName } from '@/domain/fileNames';
import type { OutlineExportFormat } from '@/domain/geoFormats/types';
import type { Language } from '@/i18n/languages';
import { composeDocument, warmUpComposer } from '@/modules/documents';
import { useOutlineExport } from '@/modules/map';
import { analyzePlot, createMeasurementDocument, type PlotRecord } from '@/modules/measurements';
import { readProfile } from '@/modules/profile';
import { useServices } from '@/modules/services';
import { useSettings } from '@/modules/settings';

import { listOutlines } from '../services/listOutlines';

const EXPORT_FORMAT_NAMES: Record<OutlineExportFormat, string> = { kml: 'KML', geojson: 'GeoJSON' };

export interface PlotSharing {
  isComposing: boolean;
  /** Composes the PDF in the app's language and opens its preview. */
  sendPdf(): void;
  cancelPdf(): void;
  /** The PDF in the other language, and the outline's export formats. */
  menuActions: SheetAction[];
}

export function usePlotSharing(record: PlotRecord, isValid: boolean): PlotSharing {
  const { t, i18n } = useTranslation('measure');
  const navigation = useNavigation();
  const services = useServices();
  const { documentWorker } = services.ports;
  const { lang } = useSettings();
  const exportOutlines = useOutlineExport();
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => {
    if (isValid) warmUpComposer(documentWorker);
  }, [isValid, documentWorker]);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const pdf = useMutation({
    mutationFn: async (language: Language) => {
      const controller = new AbortController();
      controllerRef.current = controller;
      const document = createMeasurementDocument(record, language, await readProfile(services));
      try {
        const { path } = await composeDocument(documentWorker, document, {
          signal: controller.signal,
        });
        navigation.navigate('PdfViewer', {
          path,
          name: createFileName(record.title, 'pdf'),
          workFileId: record.workFileId,
        });
      } catch (error) {
        if (!controller.signal.aborted) throw error;
      }
    },
  });

  function createExportAction(format: OutlineExportFormat): SheetAction {
    return {
      label: t('menu.export', { format: EXPORT_FORMAT_NAMES[format] }),
      icon: FileOutput,
      isDisabled: !isValid,
      onPress: () => {
        const outlines = listOutlines(record.title, analyzePlot(i18n, lang, record));
        exportOutlines({ format, name: record.title, outlines });
      },
    };
  }

  const otherLanguage = lang === 'hi' ? 'en' : 'hi';
  const exportFormats = record.plot.mode === 'tape' ? [] : (['kml', 'geojson'] as const);
  return {
    isComposing: pdf.isPending,
    sendPdf: () => pdf.mutate(lang),
    cancelPdf: () => controllerRef.current?.abort(),
    menuActions: [
      {
        label: t(`menu.pdfIn.${otherLanguage}`),
        icon: Languages,
        isDisabled: !isValid || pdf.isPending,
        onPress: () => pdf.mutate(otherLanguage),
      },
      ...exportFormats.map(createExportAction),
    ],
  };
}
