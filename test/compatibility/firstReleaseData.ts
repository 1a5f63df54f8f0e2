// What the first release stored, in the form of its archives. Never edit a row to make a test pass:
// phones hold such rows, so the app must keep reading them.

export const MIGRATION_COUNT = 2;
/** The SHA-256 of those migrations' statements, as JSON. */
export const MIGRATIONS_SHA256 = '346fb61dfdfed2a8528eb1fb86b567562e2ec228308974c62612089ca23b4296';

export const TIME = '2027-01-14T05:12:00.000Z';
export const FILE_CONTENT = 'abc';
/** The test vector of FIPS 180. */
export const FILE_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

export const SIGNATURE = { pathData: 'M0 0 Q4 8 20 2', width: 20, height: 8 };
export const VISIT_VALUES = {
  fields: { village: 'खिरिया', visitDate: '14/01/2027' },
  tables: { people: [{ cells: { name: 'राम' }, photoItemId: 'photo', signature: SIGNATURE }] },
};
export const DIARY_CONTENT = { formatId: 'fieldTour', values: VISIT_VALUES };
export const REPORT_CONTENT = {
  ...{ templateId: 'demarcation', language: 'hi', values: VISIT_VALUES, signature: SIGNATURE },
  ...{
    photoItemIds: ['photo'],
    drawingItemIds: ['measurement'],
    enclosureItemIds: [],
    maxSizeKb: '',
  },
};
export const FAMILY_MEMBERS = [
  { id: 'a', parentId: null, name: 'शिव', relation: null, shareText: '' },
  { id: 'b', parentId: 'a', name: 'राम', relation: 'son', shareText: '1/2' },
];
const CORNERS = [
  { lat: 26.85, lng: 80.95 },
  { lat: 26.85, lng: 80.9510062 },
  { lat: 26.8509025, lng: 80.9510062 },
  { lat: 26.8509025, lng: 80.95 },
];
export const PLOT = {
  ...{ mode: 'walk', shape: 'area', targetCorners: 4, lengthUnit: 'gattha' },
  ...{ gataNumber: '214', holderName: 'राम', recordedAreaM2: 10_120 },
  points: CORNERS.map(corner => ({ ...corner, acc: 4, isMocked: false })),
  partition: {
    holders: [
      { name: 'राम', share: '1/4' },
      { name: 'श्याम', share: '75%' },
    ],
    direction: { kind: 'parallel', sideIndex: 0 },
  },
};
export const SCAN_DRAFT = {
  destination: { workFileId: 'file' },
  pages: [{ path: 'drafts/scan/a.jpg', corners: null, quarterTurns: 1, filter: 'grey' }],
};
export const MEASUREMENT_DRAFT = { plot: PLOT, workFileId: 'file' };
const BOX = { minX: 495_000, minY: 2_969_000, maxX: 496_000, maxY: 2_970_000 };

function createRecord(id: string, fields: object) {
  return { id, createdAt: TIME, updatedAt: TIME, deletedAt: null, ...fields };
}

function createItem(kind: string, extension?: string) {
  return createRecord(kind, {
    ...{
      workFileId: 'file',
      kind,
      title: `गाटा ${kind}`,
      caption: 'मेड़',
      body: 'पैमाइश',
      ocrText: null,
    },
    path: extension ? `items/${kind}.${extension}` : null,
    sha256: extension ? FILE_SHA256 : null,
    sizeBytes: extension ? FILE_CONTENT.length : 0,
    thumbnailPath: kind === 'photo' ? 'thumbnails/photo.jpg' : null,
    pageCount: extension === 'pdf' ? 1 : null,
    durationMs: kind === 'voice' ? 1_500 : null,
  });
}

/** By table, in the order of an archive. */
export const ARCHIVED_ROWS: Record<string, Record<string, unknown>[]> = {
  profiles: [createRecord('profile', { name: 'राम', post: 'लेखपाल', halka: '12', tehsil: 'सदर' })],
  villages: [
    createRecord('village', {
      name: 'खिरिया',
      districtCode: '157',
      tehsilCode: '00818',
      tehsilName: 'सदर',
      villageCode: '143001',
    }),
  ],
  bigha_values: [createRecord('state', { areaM2: 843.1 })],
  signatures: [createRecord('signature', { drawing: SIGNATURE })],
  mark_pictures: [
    createRecord('seal', { kind: 'seal', path: 'attachments/marks/seal.png', sha256: FILE_SHA256 }),
  ],
  map_overlays: [
    createRecord('overlay', {
      ...{ name: 'खिरिया', sizeBytes: 3, opacity: 0.6, offsetEastM: 1.5, offsetNorthM: -2 },
      content: {
        kind: 'images',
        images: [{ path: 'attachments/overlays/overlay/0.png', corners: CORNERS }],
      },
      villageSheet: {
        ...{ crs: 'EPSG:32644', box: BOX, villageName: 'खिरिया', villageCode: '143001' },
        ...{ gisCode: '15700818143001', gatas: [{ number: '214', box: BOX }] },
      },
    }),
  ],
  work_files: [
    createRecord('file', {
      ...{ title: 'सीमांकन', village: 'खिरिया', archived: false },
      parties: [{ name: 'राम', guardianName: 'शिव', role: 'applicant', phone: '' }],
      gatas: [{ khata: '00128', gata: '214', areaM2: 10_120, holder: 'राम' }],
    }),
  ],
  items: [
    createItem('photo', 'jpg'),
    createItem('voice', 'm4a'),
    ...['scan', 'pdf', 'portalPdf', 'report'].map(kind => createItem(kind, 'pdf')),
    ...['note', 'measurement', 'visit', 'familyTree'].map(kind => createItem(kind)),
    { ...createItem('note'), id: 'deletedNote', deletedAt: TIME },
  ],
  photo_meta: [
    createRecord('meta', {
      ...{ itemId: 'photo', origin: 'camera', lat: 26.85, lng: 80.95, accuracyM: 4 },
      ...{ isMocked: false, takenAt: TIME, stampText: 'खिरिया\n26.85, 80.95' },
    }),
  ],
  portal_pdfs: [
    createRecord('source', {
      ...{ itemId: 'portalPdf', sourcePortal: 'bhulekh', sourceUrl: 'https://upbhulekh.gov.in/' },
      ...{
        query: 'गाटा 214',
        lookupKind: 'khatauni',
        villageCode: '143001',
        fetchedAt: TIME,
        isOriginal: false,
      },
    }),
  ],
  measurements: [
    createRecord('plot', {
      ...PLOT,
      ...{
        itemId: 'measurement',
        areaM2: 10_000,
        perimeterM: 400,
        bighaM2: 2_529.3,
        partitionShares: [0.25, 0.75],
      },
    }),
  ],
  family_trees: [
    createRecord('tree', {
      itemId: 'familyTree',
      areaText: '2-13-10',
      areaUnit: 'bigha',
      bighaM2: 2_529.3,
      members: FAMILY_MEMBERS,
    }),
  ],
  visits: [createRecord('visit', { day: '2027-01-14', formValues: VISIT_VALUES })],
  visit_attachments: [createRecord('attachment', { visitId: 'visit', itemId: 'photo' })],
  waveforms: [createRecord('voice', { levels: [0.1, 0.9] })],
  reports: [
    createRecord('letter', {
      ...{ title: 'आख्या', workFileId: 'file', visitId: 'visit', itemId: 'report' },
      ...{ generatedTitle: 'आख्या', isUnfinished: false, content: REPORT_CONTENT },
    }),
  ],
  reminders: [
    createRecord('hearing', {
      ...{
        title: 'सुनवाई',
        kind: 'hearing',
        dueAt: TIME,
        doneAt: null,
        caseRef: 'T202610460100001',
      },
      ...{ court: 'तहसीलदार', outcome: null, seriesId: 'hearing', workFileId: 'file' },
    }),
  ],
  applications: [
    createRecord('application', {
      ...{ number: '270010001', portal: 'eDistrict', applicant: 'राम', subject: 'आय' },
      ...{ status: 'pending', lastChecked: TIME, dueAt: TIME, workFileId: 'file' },
    }),
  ],
  diary_entries: [createRecord('2027-01-14', { content: DIARY_CONTENT })],
};

/** The rows of the tables that an archive leaves out. */
export const LOCAL_ROWS: Record<string, Record<string, unknown>[]> = {
  drafts: [
    createRecord('scan', { value: SCAN_DRAFT }),
    createRecord('measurement', { value: MEASUREMENT_DRAFT }),
  ],
  tile_packs: [
    {
      ...{
        id: 'pack',
        createdAt: TIME,
        name: 'खिरिया',
        attribution: '',
        path: 'tiles/pack.mbtiles',
      },
      ...{ format: 'mbtiles', sizeBytes: 3, minZoom: 12, maxZoom: 18 },
      bounds: { west: 80.9, south: 26.8, east: 81, north: 26.9 },
    },
  ],
  recognition_jobs: [{ itemId: 'scan', targetBytes: 200_000 }],
  recognition_pages: [
    {
      itemId: 'scan',
      pageIndex: 0,
      imagePath: 'drafts/recognition/a.jpg',
      text: null,
      layout: null,
    },
  ],
  row_versions: [{ tableName: 'items', rowId: 'note', version: Date.parse(TIME) }],
  completed_exports: [{ archiveId: 'archive', completedAt: TIME }],
  import_journal: [{ path: 'items/unfinished.pdf' }],
};
