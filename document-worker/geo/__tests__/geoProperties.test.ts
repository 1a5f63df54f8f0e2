import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { AppError } from '@/domain/AppError';
import type { Outline } from '@/domain/geoFormats/types';
import { writeOutlines } from '@/domain/geoFormats/writeOutlines';
import { writeOverlayKml } from '@/domain/geoFormats/writeOverlayKml';
import type { LatLng } from '@/domain/geometry/types';

import { readGroundOverlays } from '../readGroundOverlays';
import { readOutlines } from '../readOutlines';

const OPTIONS = { seed: 214, numRuns: 60 };
const ignoreProgress = async () => {};

/** Whole multiples of 10^-8 degree, which the writers keep exactly. */
function toPosition(latUnits: number, lngUnits: number): LatLng {
  return { lat: Math.round(latUnits) / 1e8, lng: Math.round(lngUnits) / 1e8 };
}

/** Counter-clockwise corners around a centre in Uttar Pradesh, up to about 1 km from it. */
const ringArbitrary = fc
  .tuple(
    fc.integer({ min: 24, max: 30 }),
    fc.integer({ min: 77, max: 84 }),
    fc.array(fc.integer({ min: 1e4, max: 1e6 }), { minLength: 3, maxLength: 12 }),
  )
  .map(([lat, lng, radii]) =>
    radii.map((radius, index) => {
      const angle = (2 * Math.PI * index) / radii.length;
      return toPosition(lat * 1e8 + radius * Math.sin(angle), lng * 1e8 + radius * Math.cos(angle));
    }),
  );

const nameArbitrary = fc
  .array(fc.constantFrom(...'गाटा२14/क &<>"\'\\🌾', ']]>', '&amp;', '<!--', '</name>'))
  .map(parts => parts.join('').trim());

const outlinesArbitrary = fc.array(
  fc.record<Outline>({
    name: nameArbitrary,
    kind: fc.constantFrom('polygon', 'line'),
    points: ringArbitrary,
  }),
  { minLength: 1, maxLength: 3 },
);

function writeGpx(outlines: Outline[]): string {
  const tracks = outlines.map(({ name, kind, points }) => {
    const path = kind === 'polygon' ? [...points, points[0]!] : points;
    const trackPoints = path.map(({ lat, lng }) => `<trkpt lat="${lat}" lon="${lng}"/>`).join('');
    const escapedName = name.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);
    return `<trk><name>${escapedName}</name><trkseg>${trackPoints}</trkseg></trk>`;
  });
  return `<gpx version="1.1">${tracks.join('')}</gpx>`;
}

const writeKmlBytes = (outlines: Outline[]) =>
  strToU8(writeOutlines('kml', 'खिरिया', outlines).trim());

const WRITERS: Record<string, (outlines: Outline[]) => Uint8Array> = {
  KML: writeKmlBytes,
  KMZ: outlines => zipSync({ 'doc.kml': writeKmlBytes(outlines) }, { mtime: '2026-01-01' }),
  GPX: outlines => strToU8(writeGpx(outlines)),
  GeoJSON: outlines => strToU8(writeOutlines('geojson', 'खिरिया', outlines).trim()),
};

/** Resolves to null for an `AppError`, and rejects with any other error. */
function tryReadOutlines(bytes: Uint8Array) {
  return readOutlines(bytes, ignoreProgress).catch(error => {
    if (error instanceof AppError) return null;
    throw error;
  });
}

function markUsable(outlines: Outline[]) {
  return outlines.map(outline => ({ ...outline, refusal: null }));
}

const offsetArbitrary = fc.noBias(fc.nat());

function flipBit(bytes: Uint8Array, bitOffset: number): Uint8Array {
  const damagedBytes = bytes.slice();
  damagedBytes[(bitOffset >> 3) % bytes.length]! ^= 1 << (bitOffset % 8);
  return damagedBytes;
}

describe.each(Object.entries(WRITERS))('%s', (_format, writeFile) => {
  it('keeps names, kinds and points through a round trip', () =>
    fc.assert(
      fc.asyncProperty(outlinesArbitrary, async outlines => {
        expect(await tryReadOutlines(writeFile(outlines))).toEqual(markUsable(outlines));
      }),
      OPTIONS,
    ));

  it('refuses a file that is cut off at any byte', () =>
    fc.assert(
      fc.asyncProperty(outlinesArbitrary, offsetArbitrary, async (outlines, offset) => {
        const bytes = writeFile(outlines);
        expect(await tryReadOutlines(bytes.slice(0, offset % bytes.length))).toBeNull();
      }),
      OPTIONS,
    ));

  it('throws nothing but an AppError for a flipped bit', () =>
    fc.assert(
      fc.asyncProperty(outlinesArbitrary, offsetArbitrary, async (outlines, bitOffset) => {
        await tryReadOutlines(flipBit(writeFile(outlines), bitOffset));
      }),
      OPTIONS,
    ));
});

it('never reads another outline from a KMZ with a flipped bit', () =>
  fc.assert(
    fc.asyncProperty(outlinesArbitrary, offsetArbitrary, async (outlines, bitOffset) => {
      const result = await tryReadOutlines(flipBit(WRITERS.KMZ!(outlines), bitOffset));
      expect([null, markUsable(outlines)]).toContainEqual(result);
    }),
    { ...OPTIONS, numRuns: 200 },
  ));

it.each(['KML', 'GPX', 'GeoJSON'])('never skips a %s corner that has a letter in it', format =>
  fc.assert(
    fc.asyncProperty(ringArbitrary, offsetArbitrary, async (points, offset) => {
      const bytes = WRITERS[format]!([{ name: '', kind: 'polygon', points }]);
      const digitMatches = [
        ...Buffer.from(bytes)
          .toString('latin1')
          .matchAll(/\d(?=\d\.\d{4})/g),
      ];
      bytes[digitMatches[offset % digitMatches.length]!.index] = 'O'.charCodeAt(0);
      expect(await tryReadOutlines(bytes)).toBeNull();
    }),
    OPTIONS,
  ),
);

it('throws nothing but an AppError for any JSON under a GeoJSON type', () => {
  const types = ['FeatureCollection', 'Feature', 'Polygon', 'MultiPolygon', 'MultiLineString'];
  return fc.assert(
    fc.asyncProperty(fc.constantFrom(...types), fc.jsonValue(), async (type, value) => {
      const geoJson = { type, features: value, geometry: value, coordinates: value };
      await tryReadOutlines(strToU8(JSON.stringify(geoJson)));
    }),
    OPTIONS,
  );
});

it('keeps the corners of ground overlays through a round trip', () => {
  const quadArbitrary = ringArbitrary
    .filter(ring => ring.length >= 4)
    .map(ring => ring.slice(0, 4));
  return fc.assert(
    fc.asyncProperty(
      nameArbitrary,
      fc.array(quadArbitrary, { minLength: 1 }),
      async (name, quads) => {
        const images = quads.map(corners => ({ path: 'files/1.png', corners }));
        const kml = strToU8(writeOverlayKml(name, name, images));
        const overlays = await readGroundOverlays(kml, ignoreProgress);
        expect(overlays.map(overlay => overlay.corners)).toEqual(quads);
      },
    ),
    { ...OPTIONS, numRuns: 20 },
  );
});
