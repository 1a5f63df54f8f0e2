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

const readBytes = (bytes: Uint8Array) => readOutlines(bytes, async () => {});
const readText = (text: string) => readBytes(strToU8(text));
const readJson = (value: object) => readText(JSON.stringify(value));

function createGpx(body: string): string {
  return `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
}

function createGpxPoints(tagName: string, points = SQUARE): string {
  return points.map(({ lat, lng }) => `<${tagName} lat="${lat}" lon="${lng}"/>`).join('');
}

async function expectErrorKind(reading: Promise<unknown>, kind: string) {
  await expect(reading).rejects.toMatchObject({ kind });
}

describe('KML and KMZ', () => {
  it('reads a polygon without its closing point', async () => {
    expect(await readText(SQUARE_KML)).toEqual([SQUARE_OUTLINE]);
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
  ])('reads the same outline with %s', async (_variant, text) => {
    expect(await readText(text)).toEqual([SQUARE_OUTLINE]);
  });

  it('accepts a bare ampersand in a name', async () => {
    expect((await readText(createKml(createPlacemark('राम & श्याम'))))[0]?.name).toBe('राम & श्याम');
  });

  it('leaves an ampersand in a CDATA section as it is', async () => {
    const [outline] = await readText(createKml(createPlacemark('<![CDATA[R&D <2>]]>')));
    expect(outline?.name).toBe('R&D <2>');
  });

  it('skips placemarks that a long comment hides', async () => {
    const comment = `<!--${createPlacemark('1').repeat(3_000)}-->`;
    expect(await readText(createKml(comment + createPlacemark('गाटा 214')))).toEqual([
      SQUARE_OUTLINE,
    ]);
  });

  it('does not take a lone hole for the outline', async () => {
    await expectErrorKind(readText(SQUARE_KML.replaceAll('outerB', 'innerB')), 'geoNoOutline');
  });

  it('lists every placemark in order', async () => {
    const outlines = await readText(createKml(createPlacemark('214') + createPlacemark('215क')));
    expect(outlines.map(outline => outline.name)).toEqual(['214', '215क']);
  });

  it("names an outline after a GIS export's gata field", async () => {
    const data = '<SchemaData><SimpleData name="Gata_No">215</SimpleData></SchemaData>';
    const kml = SQUARE_KML.replace(/<name>.*<\/name>/, `<ExtendedData>${data}</ExtendedData>`);
    expect((await readText(kml))[0]?.name).toBe('215');
  });

  it('reads a recorded track', async () => {
    const coords = SQUARE.map(({ lat, lng }) => `<gx:coord>${lng} ${lat} 120</gx:coord>`).join('');
    const track = `<gx:MultiTrack><gx:Track>${coords}</gx:Track></gx:MultiTrack>`;
    expect((await readText(createKml(`<Placemark>${track}</Placemark>`)))[0]?.points).toEqual(
      SQUARE,
    );
  });

  it('refuses a polygon with a hole', async () => {
    const kml = createKml(createPlacemark('214', SQUARE_RING.join(' '), HOLE));
    expect((await readText(kml))[0]?.refusal).toBe('hasHole');
  });

  it('names an unreadable coordinate instead of skipping the corner', async () => {
    await expect(
      readText(SQUARE_KML.replace('80.9510062,26.85 ', '8O.95,26.85 ')),
    ).rejects.toMatchObject({ kind: 'geoCoordinateInvalid', details: { value: '8O.95,26.85' } });
  });

  it('reports a network link without following it', async () => {
    const link = '<NetworkLink><Link><href>plots.kml</href></Link></NetworkLink>';
    await expectErrorKind(readText(createKml(link)), 'geoNetworkLink');
  });

  it("does not take a ground overlay's frame for an outline", async () => {
    await expectErrorKind(readText(createKml(createGroundOverlay('map.png'))), 'geoOnlyOverlay');
  });

  it('reports a file with only a point', async () => {
    const point = '<Placemark><Point><coordinates>80.95,26.85</coordinates></Point></Placemark>';
    await expectErrorKind(readText(createKml(point)), 'geoNoOutline');
  });

  it('reports a truncated file', async () => {
    await expectErrorKind(readText(SQUARE_KML.slice(0, -90)), 'geoFileDamaged');
  });

  it('reads a KMZ whose document has any name and letter case', async () => {
    const kmz = zipSync({
      'files/Plot.KML': strToU8(SQUARE_KML),
      '__MACOSX/._a.kml': strToU8('x'),
    });
    expect(await readBytes(kmz)).toEqual([SQUARE_OUTLINE]);
  });

  describe('at the limit of 25 MB after unzipping', () => {
    function createKmz(unzippedByteCount: number) {
      const kml = strToU8(SQUARE_KML);
      const padding = new Uint8Array(unzippedByteCount - kml.length);
      return zipSync({ 'doc.kml': kml, 'files/1.png': padding }, { level: 1 });
    }

    it('reads a KMZ of exactly that size', async () => {
      expect(await readBytes(createKmz(25_000_000))).toEqual([SQUARE_OUTLINE]);
    });

    it('refuses one byte more', async () => {
      await expectErrorKind(readBytes(createKmz(25_000_001)), 'geoFileTooLarge');
    });
  });
});

describe('GeoJSON', () => {
  it('names an outline after its gata number', async () => {
    const feature = { type: 'Feature', properties: { GATA_NO: 214 }, geometry: SQUARE_GEOMETRY };
    expect(await readJson(feature)).toEqual([{ ...SQUARE_OUTLINE, name: '214' }]);
  });

  it('lists each part of a MultiPolygon', async () => {
    const geometry = { type: 'MultiPolygon', coordinates: [[SQUARE_RING], [SQUARE_RING]] };
    expect(await readJson(geometry)).toHaveLength(2);
  });

  it('skips a feature with no geometry', async () => {
    const features = [null, SQUARE_GEOMETRY].map(geometry => ({ type: 'Feature', geometry }));
    expect(await readJson({ type: 'FeatureCollection', features })).toHaveLength(1);
  });

  it('recognises a position in India with its latitude first', async () => {
    const coordinates = [SQUARE_RING.map(([lng, lat]) => [lat, lng])];
    expect((await readJson({ type: 'Polygon', coordinates }))[0]?.points).toEqual(SQUARE);
  });

  it('keeps the return leg of a line that goes out and back', async () => {
    const coordinates = [SQUARE_RING[0], SQUARE_RING[1], SQUARE_RING[0]];
    expect(await readJson({ type: 'LineString', coordinates })).toMatchObject([
      { kind: 'line', points: [SQUARE[0], SQUARE[1], SQUARE[0]] },
    ]);
  });

  it('reads coordinates that are in quotes', async () => {
    const coordinates = [SQUARE_RING.map(pair => pair.map(String))];
    expect((await readJson({ type: 'Polygon', coordinates }))[0]?.points).toEqual(SQUARE);
  });

  it('refuses projected coordinates', async () => {
    const geometry = { type: 'LineString', coordinates: [[495032, 2969821]] };
    await expectErrorKind(readJson(geometry), 'geoCoordinateInvalid');
  });

  it.each([
    [5_000, null],
    [5_001, 'tooManyCorners'],
  ])('gives an outline of %i corners the refusal %s', async (cornerCount, refusal) => {
    const coordinates = Array.from({ length: cornerCount }, (_, index) => [80 + index / 1e5, 26]);
    expect((await readJson({ type: 'LineString', coordinates }))[0]?.refusal).toBe(refusal);
  });
});

describe('GPX', () => {
  const readTrack = async (points: typeof SQUARE) =>
    (
      await readText(createGpx(`<trk><trkseg>${createGpxPoints('trkpt', points)}</trkseg></trk>`))
    )[0];

  it('reads an open track as a line', async () => {
    expect(await readTrack(SQUARE)).toMatchObject({ kind: 'line', points: SQUARE });
  });

  it('reads a track that returns to its start as a polygon', async () => {
    expect(await readTrack([...SQUARE, SQUARE[0]!])).toMatchObject({
      kind: 'polygon',
      points: SQUARE,
    });
  });

  it('drops the repeated fixes of a receiver at rest', async () => {
    expect((await readTrack(SQUARE.flatMap(point => [point, point])))?.points).toEqual(SQUARE);
  });

  it('lists each segment of a track under its name', async () => {
    const segment = `<trkseg>${createGpxPoints('trkpt')}</trkseg>`;
    const outlines = await readText(createGpx(`<trk><name>चकरोड</name>${segment}${segment}</trk>`));
    expect(outlines).toMatchObject(Array(2).fill({ name: 'चकरोड', points: SQUARE }));
  });

  it('joins waypoints into a polygon', async () => {
    expect(await readText(createGpx(createGpxPoints('wpt')))).toEqual([
      { ...SQUARE_OUTLINE, name: '' },
    ]);
  });

  it('refuses a decimal comma instead of reading whole degrees', async () => {
    const gpx = createGpx(createGpxPoints('wpt').replaceAll('26.', '26,'));
    await expectErrorKind(readText(gpx), 'geoCoordinateInvalid');
  });
});

it.each([
  ['an empty file', new Uint8Array(), 'geoFileEmpty'],
  ['a PDF', strToU8('%PDF-1.7'), 'geoFormatUnknown'],
  ['a web page', strToU8('<html><body></body></html>'), 'geoFormatUnknown'],
  ['other JSON', strToU8('{"plots": []}'), 'geoFormatUnknown'],
  ['a ZIP with no KML', zipSync({ 'plots.shp': strToU8('x') }), 'geoFormatUnknown'],
  ['UTF-16 text', Buffer.from(`\uFEFF${SQUARE_KML}`, 'utf16le'), 'geoEncodingUnsupported'],
])('names the cause for %s', async (_description, bytes, kind) => {
  await expectErrorKind(readBytes(bytes), kind);
});
