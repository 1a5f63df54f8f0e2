import { Platform } from 'react-native';
import { moveFile } from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';

import { AppError } from '@/domain/AppError';
import type { HtmlPrinter } from '@/ports/portals';
import { PRINT_COLORS } from '@contracts/documentWorker/layout';

import { createParentDirectory, getAbsolutePath } from '../platform/paths';

export const htmlPrinter: HtmlPrinter = {
  async print({ html, widthPt, heightPt, marginPt, outputPath }) {
    // Android ignores the padding option, and iOS applies it in place of a page rule.
    const pageRule = Platform.OS === 'android' ? `<style>@page{margin:${marginPt}pt}</style>` : '';
    // With no directory option, the file is written to the app's private cache.
    const { filePath } = await generatePDF({
      html: html + pageRule,
      width: widthPt,
      height: heightPt,
      padding: marginPt,
      bgColor: PRINT_COLORS.paper,
    }).catch((error: unknown) => {
      throw new AppError('portalPrintFailed', `generatePDF failed: ${error}`);
    });
    const targetPath = getAbsolutePath(outputPath);
    await createParentDirectory(targetPath);
    await moveFile(filePath, targetPath);
  },
};
