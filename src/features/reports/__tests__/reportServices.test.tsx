import { EMPTY_PLOT } from '@/domain/measurement/plot';
import { composeDocument, savePdfItem } from '@/modules/documents';
import { createFamilyTree } from '@/modules/familyTrees';
import { listItems, trashItems, updateItem } from '@/modules/items';
import { saveMeasurement } from '@/modules/measurements';
import { saveProfile } from '@/modules/profile';
import { attachItemsToVisit } from '@/modules/visits';
import { createFakeDocumentPorts } from '@test/fakes/documents';
import {
  createDemarcationFile,
  createGpsPhoto,
  createVisit,
  VISIT_TIME,
} from '@test/fixtures/fieldwork';
import { SQUARE } from '@test/fixtures/plots';
import { addCleanup, createTestServices } from '@test/harness/createTestServices';

import type { Report, ReportContent } from '../reportContent';
import { createNewReport, type NewReportOptions } from '../services/createNewReport';
import { copyReportText, generateReport } from '../services/generateReport';
import { readReportResources } from '../services/readReportResources';
import { saveReport } from '../services/reportRepository';

let services: Awaited<ReturnType<typeof createTestServices>>;
let workFileId: string;

beforeEach(async () => {
  services = await createTestServices(createFakeDocumentPorts);
  addCleanup(services.ports.closeDocumentWorker);
  services.ports.clock.set(VISIT_TIME);
  await saveProfile(services, { name: 'सुनीता', post: 'लेखपाल', halka: '12', tehsil: 'सदर' });
  workFileId = (await createDemarcationFile(services)).id;
});

function createReport(options: Partial<NewReportOptions> = {}) {
  return createNewReport(services, {
    templateId: 'inspection',
    language: 'en',
    districtCode: '157',
    workFileId,
    ...options,
  });
}

async function generatePdf(report: Report, changes: Partial<ReportContent> = {}) {
  await saveReport(services, { ...report, content: { ...report.content, ...changes } });
  return generateReport(services, report.id, {});
}

describe('createNewReport', () => {
  it('needs nothing typed again from the visit, the work file or the profile', async () => {
    const visitId = await createVisit(
      services,
      { observations: 'मेड़ टूटी है', east: 'चकरोड' },
      workFileId,
    );
    const { content } = await createReport({ templateId: 'spotMemo', language: 'hi', visitId });

    await copyReportText(services, content);

    expect(services.ports.clipboard.text.split('\n')).toEqual(
      expect.arrayContaining([
        'तहसील सदर, जनपद लखनऊ',
        'विषय: ग्राम खिरिया के गाटा संख्या 214 का स्थल मेमो।',
        'आवेदक: राम (शिव)',
        'पूरब: चकरोड',
        'स्थलीय स्थिति: मेड़ टूटी है',
        'लेखपाल, हल्का 12, तहसील सदर',
      ]),
    );
  });

  it('takes the recorded area from the total of the gatas', async () => {
    const { content } = await createReport({ templateId: 'demarcation' });

    expect(content.values.fields.recordedArea).toBe('0.3890');
  });

  it('remembers the pargana of the previous report', async () => {
    const previous = await createReport();
    previous.content.values.fields.pargana = 'निगोहाँ';
    await saveReport(services, previous);

    expect((await createReport()).content.values.fields.pargana).toBe('निगोहाँ');
  });

  it('takes the lots of a partitioned measurement', async () => {
    const holders = [
      { name: 'Ram', share: '3/4' },
      { name: 'Shyam', share: '1/4' },
    ];
    const partition = { holders, direction: { kind: 'perpendicular', sideIndex: 0 } } as const;
    const plot = {
      ...EMPTY_PLOT,
      points: SQUARE.map(point => ({ ...point, acc: null })),
      partition,
    };
    await saveMeasurement(services, { title: 'Gata 214', workFileId, plot, bighaM2: 2529.3 });

    const { content } = await createReport({ templateId: 'partition' });

    expect(content.values.tables.lots).toEqual([
      { cells: { holder: 'Ram', share: '3/4', area: '0.7500', frontage: '75' } },
      { cells: { holder: 'Shyam', share: '1/4', area: '0.2500', frontage: '25' } },
    ]);
  });

  it('takes the deceased and the heirs of a saved family tree', async () => {
    const members = [
      { id: 'a', parentId: null, name: 'Shiv', relation: null, shareText: '' },
      { id: 'b', parentId: 'a', name: 'Ram', relation: 'son' as const, shareText: '' },
      { id: 'c', parentId: 'a', name: 'Sita', relation: 'widow' as const, shareText: '' },
    ];
    await createFamilyTree(
      services,
      { members, areaText: '', areaUnit: 'hectare', bighaM2: 2529.3 },
      { title: 'Tree', workFileId },
    );

    const { content } = await createReport({ templateId: 'succession' });

    expect(content.values).toMatchObject({
      fields: { deceased: 'Shiv' },
      tables: {
        heirs: [
          { cells: { name: 'Ram', relation: 'Son of Shiv', share: '1/2' } },
          { cells: { name: 'Sita', relation: 'Widow of Shiv', share: '1/2' } },
        ],
      },
    });
  });
});

describe('readReportResources', () => {
  async function readPhotos(content: ReportContent) {
    return (await readReportResources(services, content)).photos;
  }

  it('gives a photo its caption and coordinates', async () => {
    const photo = await createGpsPhoto(services, workFileId);
    await updateItem(services, photo.id, { caption: 'East ridge' });

    expect(await readPhotos((await createReport()).content)).toMatchObject([
      { caption: 'East ridge', detail: '26.850214, 80.949871 · ±4 m · 14/01/2027 10:42' },
    ]);
  });

  it('prints a row’s photo once, under the farmer’s name', async () => {
    const photo = await createGpsPhoto(services, workFileId);
    const { content } = await createReport({ templateId: 'cropDamage' });
    content.values.tables.farmers = [{ cells: { name: 'Ram' }, photoItemId: photo.id }];

    expect(await readPhotos(content)).toMatchObject([{ caption: 'Ram' }]);
  });

  it('leaves out a photo that was deleted after it was attached', async () => {
    const photo = await createGpsPhoto(services, workFileId);
    const { content } = await createReport();

    await trashItems(services, [photo.id]);

    expect(await readPhotos(content)).toEqual([]);
  });
});

describe('generateReport', () => {
  it('appends a visit’s PDF as a numbered enclosure with the footer', async () => {
    const { documentWorker } = services.ports;
    const { path } = await composeDocument(documentWorker, {
      language: 'hi',
      title: 'Extract',
      content: [],
    });
    const enclosure = await savePdfItem(services, {
      path,
      kind: 'pdf',
      title: 'Khatauni',
      workFileId,
    });
    const visitId = await createVisit(services, {}, workFileId);
    await attachItemsToVisit(services, visitId, [enclosure.id]);

    const item = await generatePdf(await createReport({ visitId }));

    const { pageTexts } = await documentWorker.run('extract-text', { path: item.path });
    const expectedTexts = ['Extract', 'Enclosure 1', 'not an official document', 'Page 2 of 2'];
    expect(expectedTexts.filter(text => !pageTexts[1].includes(text))).toEqual([]);
  });

  it('replaces its own PDF when it is generated again', async () => {
    const report = await createReport();
    const { id } = await generatePdf(report);

    await generatePdf(report, { language: 'hi' });

    expect(await listItems(services.database, { kinds: ['report'] })).toMatchObject([
      { id, title: 'स्थलीय जाँच आख्या · खिरिया · 14-01-2027' },
    ]);
  });

  it('fits the PDF into the size limit', async () => {
    await createGpsPhoto(services, workFileId);
    const report = await createReport();
    expect((await generatePdf(report)).sizeBytes).toBeGreaterThan(50_000);

    const item = await generatePdf(report, { maxSizeKb: '५०' });

    expect(item.sizeBytes).toBeLessThanOrEqual(50_000);
  });
});
