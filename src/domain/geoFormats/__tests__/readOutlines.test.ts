import { strToU8, zipSync } from 'fflate';

import {
  createGroundOverlay,
  createKml,
  createPlacemark,
  SQUARE,
  SQUARE_RING,
} from '@test/fixtures/geoFiles';

import { readOutlines } from '../readOutlines';

const SQUARE_OUTLINE = { name: 'गाटा 214', kind: 'polygon', points: SQUARE, refusal: null };
const SQUARE_KML = createKml(createPlacemark('गाटा 214'));
const SQUARE_GEOMETRY = { type: 'Polygon', coordinates: [SQUARE_RING] };
const HOLE = '80.9502,26.8502 80.9504,26.8502 80.9504,26.8504 80.9502,26.8502';

const readText = (text: string) => readOutlines(strToU8(text));
const readJson = (value: object) => readText(JSON.stringify(value));

function createGpx(body: string): string {
  return `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
}

function createGpxPoints(tagName: string, points = SQUARE): string {
  return points.map(({ lat, lng }) => `<${tagName} lat="${lat}" lon="${lng}"/>`).join('');
}

function expectErrorKind(read: () => unknown, kind: string) {
  expect(read).toThrow(expect.objectContaining({ kind }));
}

describe('KML and KMZ', () => {
  it('reads a polygon without its closing point', () => {
    expect(readText(SQUARE_KML)).toEqual([SQUARE_OUTLINE]);
  });

  it.each([
    ['a byte order mark', `\uFEFF${SQUARE_KML}`],
    ['CRLF line ends', SQUARE_KML.replaceAll('\n', '\r\n')],
    ['blank lines before the declaration', `\n\n  ${SQUARE_KML}`],
    ['spaces after commas', SQUARE_KML.replaceAll(',', ', ')],
    ['no namespace', SQUARE_KML.replace(/ xmlns\S+"/g, '')],
    [
      'a namespace prefix',
      SQUARE_KML.replace(/<(\/?)(?=\w)/g, '<$1k:').replace('xmlns=', 'xmlns:k='),
    ],
    ['altitudes', SQUARE_KML.replace(/,26\.\d+/g, '$&,123.5')],
  ])('reads the same outline with %s', (_variant, text) => {
    expect(readText(text)).toEqual([SQUARE_OUTLINE]);
  });

  it('accepts a bare ampersand in a name', () => {
    expect(readText(createKml(createPlacemark('राम & श्याम')))[0]?.name).toBe('राम & श्याम');
  });

  it('lists every placemark in order', () => {
    const outlines = readText(createKml(createPlacemark('214') + createPlacemark('215क')));
    expect(outlines.map(outline => outline.name)).toEqual(['214', '215क']);
  });

  it("names an outline after a GIS export's gata field", () => {
    const data = '<SchemaData><SimpleData name="Gata_No">215</SimpleData></SchemaData>';
    const kml = SQUARE_KML.replace(/<name>.*<\/name>/, `<ExtendedData>${data}</ExtendedData>`);
    expect(readText(kml)[0]?.name).toBe('215');
  });

  it('reads a recorded track', () => {
    const coords = SQUARE.map(({ lat, lng }) => `<gx:coord>${lng} ${lat} 120</gx:coord>`).join('');
    const track = `<gx:MultiTrack><gx:Track>${coords}</gx:Track></gx:MultiTrack>`;
    expect(readText(createKml(`<Placemark>${track}</Placemark>`))[0]?.points).toEqual(SQUARE);
  });

  it('refuses a polygon with a hole', () => {
    const kml = createKml(createPlacemark('214', SQUARE_RING.join(' '), HOLE));
    expect(readText(kml)[0]?.refusal).toBe('hasHole');
  });

  it('names an unreadable coordinate instead of skipping the corner', () => {
    expect(() => readText(SQUARE_KML.replace('80.9510062,26.85 ', '8O.95,26.85 '))).toThrow(
      expect.objectContaining({ kind: 'geoCoordinateInvalid', details: { value: '8O.95,26.85' } }),
    );
  });

  it('reports a network link without following it', () => {
    const link = '<NetworkLink><Link><href>plots.kml</href></Link></NetworkLink>';
    expectErrorKind(() => readText(createKml(link)), 'geoNetworkLink');
  });

  it("does not take a ground overlay's frame for an outline", () => {
    expectErrorKind(() => readText(createKml(createGroundOverlay('map.png'))), 'geoOnlyOverlay');
  });

  it('reports a file with only a point', () => {
    const point = '<Placemark><Point><coordinates>80.95,26.85</coordinates></Point></Placemark>';
    expectErrorKind(() => readText(createKml(point)), 'geoNoOutline');
  });

  it('reports a truncated file', () => {
    expectErrorKind(() => readText(SQUARE_KML.slice(0, -90)), 'geoFileDamaged');
  });

  it('reads a KMZ whose document has any name and letter case', () => {
    const kmz = zipSync({
      'files/Plot.KML': strToU8(SQUARE_KML),
      '__MACOSX/._a.kml': strToU8('x'),
    });
    expect(readOutlines(kmz)).toEqual([SQUARE_OUTLINE]);
  });

  it('refuses a KMZ that unzips to more than 25 MB', () => {
    const kmz = zipSync({ 'doc.kml': new Uint8Array(25_000_001) }, { level: 1 });
    expectErrorKind(() => readOutlines(kmz), 'geoFileTooLarge');
  });
});

describe('GeoJSON', () => {
  it('names an outline after its gata number', () => {
    const feature = { type: 'Feature', properties: { GATA_NO: 214 }, geometry: SQUARE_GEOMETRY };
    expect(readJson(feature)).toEqual([{ ...SQUARE_OUTLINE, name: '214' }]);
  });

  it('lists each part of a MultiPolygon', () => {
    const geometry = { type: 'MultiPolygon', coordinates: [[SQUARE_RING], [SQUARE_RING]] };
    expect(readJson(geometry)).toHaveLength(2);
  });

  it('skips a feature with no geometry', () => {
    const features = [null, SQUARE_GEOMETRY].map(geometry => ({ type: 'Feature', geometry }));
    expect(readJson({ type: 'FeatureCollection', features })).toHaveLength(1);
  });

  it('refuses projected coordinates', () => {
    const geometry = { type: 'LineString', coordinates: [[495032, 2969821]] };
    expectErrorKind(() => readJson(geometry), 'geoCoordinateInvalid');
  });

  it.each([
    [5_000, null],
    [5_001, 'tooManyCorners'],
  ])('gives an outline of %i corners the refusal %s', (cornerCount, refusal) => {
    const coordinates = Array.from({ length: cornerCount }, (_, index) => [80 + index / 1e5, 26]);
    expect(readJson({ type: 'LineString', coordinates })[0]?.refusal).toBe(refusal);
  });
});

describe('GPX', () => {
  const readTrack = (points: typeof SQUARE) =>
    readText(createGpx(`<trk><trkseg>${createGpxPoints('trkpt', points)}</trkseg></trk>`))[0];

  it('reads an open track as a line', () => {
    expect(readTrack(SQUARE)).toMatchObject({ kind: 'line', points: SQUARE });
  });

  it('reads a track that returns to its start as a polygon', () => {
    expect(readTrack([...SQUARE, SQUARE[0]!])).toMatchObject({ kind: 'polygon', points: SQUARE });
  });

  it('drops the repeated fixes of a receiver at rest', () => {
    expect(readTrack(SQUARE.flatMap(point => [point, point]))?.points).toEqual(SQUARE);
  });

  it('joins waypoints into a polygon', () => {
    expect(readText(createGpx(createGpxPoints('wpt')))).toEqual([{ ...SQUARE_OUTLINE, name: '' }]);
  });

  it('refuses a decimal comma instead of reading whole degrees', () => {
    const gpx = createGpx(createGpxPoints('wpt').replaceAll('26.', '26,'));
    expectErrorKind(() => readText(gpx), 'geoCoordinateInvalid');
  });
});

it.each([
  ['an empty file', new Uint8Array(), 'geoFileEmpty'],
  ['a PDF', strToU8('%PDF-1.7'), 'geoFormatUnknown'],
  ['a web page', strToU8('<html><body></body></html>'), 'geoFormatUnknown'],
  ['other JSON', strToU8('{"plots": []}'), 'geoFormatUnknown'],
  ['a ZIP with no KML', zipSync({ 'plots.shp': strToU8('x') }), 'geoFormatUnknown'],
  ['UTF-16 text', Buffer.from(`\uFEFF${SQUARE_KML}`, 'utf16le'), 'geoEncodingUnsupported'],
])('names the cause for %s', (_description, bytes, kind) => {
  expectErrorKind(() => readOutlines(bytes), kind);
});
