import { composeDocument } from '@/modules/documents/composeDocument';
import { createNodeDocumentWorker } from '@dev/node/createNodeDocumentWorker';
import { BARE_RESOURCES, createFilledReport } from '@test/fixtures/reports';

import { createReportDocument } from '../layout/reportDocument';
import { createReportText } from '../layout/reportText';
import type { ReportContent } from '../reportContent';
import { getFormSections, TEMPLATE_IDS, TEMPLATES } from '../templates';

const { worker, close } = createNodeDocumentWorker();
afterAll(close);

/** Without whitespace, which text extraction does not preserve. */
async function readPages(content: ReportContent): Promise<string[]> {
  const { path } = await composeDocument(worker, createReportDocument(content, BARE_RESOURCES));
  const { pageTexts } = await worker.run('extract-text', { path });
  return pageTexts.map(text => text.replace(/\s/g, ''));
}

describe.each(TEMPLATE_IDS)('template %s', templateId => {
  it('uses each field ID once', () => {
    const fieldIds = getFormSections(TEMPLATES[templateId]).flatMap(section =>
      section.kind === 'fields' ? section.fields.map(field => field.id) : [],
    );

    expect(fieldIds).toEqual([...new Set(fieldIds)]);
  });

  it.each(['hi', 'en'] as const)('leaves no blank in its %s sentences once filled', language => {
    expect(createReportText(createFilledReport(templateId, language), BARE_RESOURCES)).not.toMatch(
      /___|{{/,
    );
  });

  it('prints no Hindi wording in English', () => {
    const profile = { name: 'A', post: '', halka: '12', tehsil: 'Sadar' };

    expect(
      createReportText(createFilledReport(templateId, 'en'), { profile, enclosures: [] }),
    ).not.toMatch(/[\u0900-\u097F]/);
  });

  it('lays out as a PDF that ends with the official', async () => {
    const pages = await readPages(createFilledReport(templateId, 'hi'));

    expect(pages.at(-1)).toContain('लेखपाल,हल्का12,तहसीलमोहनलालगंज');
  });
});

describe('a crop damage report of 60 farmers', () => {
  let pages: string[];
  beforeAll(async () => {
    const content = createFilledReport('cropDamage', 'en', 60);
    content.values.tables.people = [];
    pages = await readPages(content);
  });

  it('has the unofficial label and the page number on every page', () => {
    const footers = pages.map(text =>
      /Thisisnotanofficialdocument.*Page(\d)of(\d)/.exec(text)?.slice(1),
    );

    expect(footers).toEqual(pages.map((_text, index) => [`${index + 1}`, `${pages.length}`]));
  });

  it('repeats the header above the farmers on a later page', () => {
    expect(pages[1]).toMatch(/^No\.Farmer/);
  });

  it('totals the sown and damaged areas', () => {
    expect(pages.join('')).toContain('Total24.720024.7200');
  });
});

it('keeps the whole of a statement that is longer than a page', async () => {
  const content = createFilledReport('complaint', 'en');
  content.values.tables.statements = [{ cells: { statement: 'zebra '.repeat(1500) } }];

  expect((await readPages(content)).join('').match(/zebra/g)).toHaveLength(1500);
});

it('writes plain text without the sections that are empty', () => {
  const values = {
    fields: { village: 'खिरिया', visitDate: '14/01/2027', reportDate: '15/01/2027', east: 'चकरोड' },
    tables: { land: [{ cells: { gata: '214', area: '.26' } }] },
  };
  const content = { ...createFilledReport('inspection', 'hi'), values };
  const enclosures = [{ title: 'खतौनी', path: 'items/a.pdf' }];

  expect(createReportText(content, { ...BARE_RESOURCES, enclosures })).toBe(`स्थलीय जाँच आख्या
दिनांक: 15/01/2027

सेवा में,
श्रीमान तहसीलदार महोदय

विषय: ग्राम खिरिया में की गई स्थलीय जाँच के संबंध में।

महोदय,
उपर्युक्त विषय के संबंध में दिनांक 14/01/2027 को मौके पर जाकर जाँच की गई। आख्या निम्नवत है:

ग्राम: खिरिया
जाँच का दिनांक: 14/01/2027

भूमि का विवरण
1. गाटा सं.: 214, रकबा (हे.): 0.2600

चौहद्दी
पूरब: चकरोड

संलग्नक 1: खतौनी

आख्या सादर प्रेषित है।

सुनीता वर्मा
लेखपाल, हल्का 12, तहसील मोहनलालगंज`);
});
