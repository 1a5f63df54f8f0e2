import { eq } from 'drizzle-orm';

import { reports } from '@/database/schema/fieldwork';
import type { Item } from '@/database/schema/items';
import { AppError, hasErrorKind } from '@/domain/AppError';
import { composeDocument, readPdfDetails } from '@/modules/documents';
import { createItem, readItem, updateItem, type WriteDetails } from '@/modules/items';
import { readProfile } from '@/modules/profile';
import type { Services } from '@/modules/services';
import type { JobOptions } from '@/ports/documents';

import { createReportTitle } from '../layout/letter';
import { createReportDocument } from '../layout/reportDocument';
import { createReportText } from '../layout/reportText';
import { getMaxSizeBytes, type ReportContent } from '../reportContent';
import { readEnclosures, readReportResources } from './readReportResources';
import { readReport } from './reportRepository';

/** Resolves to the path of the PDF under `tmp/`: the smallest reached, if the limit cannot be met. */
async function composeReportPdf(
  services: Services,
  content: ReportContent,
  options: JobOptions,
): Promise<string> {
  const { documentWorker, files } = services.ports;
  const document = createReportDocument(content, await readReportResources(services, content));
  const { path, sizeBytes } = await composeDocument(documentWorker, document, options).catch(
    error => {
      if (!hasErrorKind(error, 'pdfPasswordRequired')) throw error;
      throw new AppError('enclosureProtected', `An enclosure needs a password: ${error}`);
    },
  );

  const targetBytes = getMaxSizeBytes(content);
  if (targetBytes === null || sizeBytes <= targetBytes) return path;
  const fitted = await documentWorker.run(
    'fit-to-size',
    { path, targetBytes, colorMode: 'color' },
    options,
  );
  if (fitted.path !== path) await files.remove(path);
  return fitted.path;
}

/** Saves the report's PDF as an item. Generating it again replaces that item's file. */
export async function generateReport(
  services: Services,
  reportId: string,
  options: JobOptions,
): Promise<Item> {
  const { database } = services;
  const { content, workFileId, itemId, generatedTitle } = await readReport(database, { reportId });
  const sourcePath = await composeReportPdf(services, content, options);
  const file = { ...(await readPdfDetails(services, sourcePath)), sourcePath };
  const title = createReportTitle(content);
  const markFinished: WriteDetails = (transaction, { id, updatedAt }) =>
    transaction
      .update(reports)
      .set({ itemId: id, generatedTitle: title, isUnfinished: false, updatedAt })
      .where(eq(reports.id, reportId));

  if (!itemId)
    return createItem(services, { ...file, kind: 'report', title, workFileId }, markFinished);
  const currentTitle = (await readItem(database, itemId)).title;
  return updateItem(
    services,
    itemId,
    { ...file, title: currentTitle === generatedTitle ? title : currentTitle },
    markFinished,
  );
}

export async function copyReportText(services: Services, content: ReportContent): Promise<void> {
  const profile = await readProfile(services);
  const enclosures = await readEnclosures(services.database, content);
  services.ports.clipboard.setText(createReportText(content, { profile, enclosures }));
}
