import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

import { SQUARE, SQUARE_RING } from '@test/fixtures/geoFiles';

import type { Outline } from '../types';
import { writeOutlines } from '../writeOutlines';

const NAME = 'राम & श्याम <12/3>';
const PLOT: Outline = { name: NAME, kind: 'polygon', points: SQUARE };

function getKmlText(outline: Outline, tagName: string) {
  const kml = writeOutlines('kml', outline.name, [outline]);
  const document = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    kml,
    'text/xml',
  );
  return document.getElementsByTagName(tagName).item(0)?.textContent;
}

it('writes well-formed KML with a closed ring of lng,lat', () => {
  expect(getKmlText(PLOT, 'coordinates')).toBe(
    '80.95,26.85 80.9510062,26.85 80.9510062,26.8509025 80.95,26.8509025 80.95,26.85',
  );
});

it('drops control characters, which XML forbids', () => {
  expect(getKmlText({ ...PLOT, name: 'गाटा\u0000 214' }, 'name')).toBe('गाटा 214');
});

it("keeps a description as text in a viewer's HTML balloon", () => {
  expect(getKmlText({ ...PLOT, description: '<b>' }, 'description')).toBe('&lt;b&gt;');
});

it('writes a clockwise outline counter-clockwise, from the same first corner', () => {
  const points = [SQUARE[0]!, ...SQUARE.slice(1).reverse()];
  const geoJson = JSON.parse(writeOutlines('geojson', NAME, [{ ...PLOT, points }]));
  expect(geoJson.features[0].geometry.coordinates).toEqual([SQUARE_RING]);
});
