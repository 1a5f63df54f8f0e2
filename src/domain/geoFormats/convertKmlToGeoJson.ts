import type { Document, Element } from '@xmldom/xmldom';
import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';

import { parseDegrees, parseKmlCoordinates } from './coordinates';

// togeojson's KML reader silently skips coordinates that it cannot parse, and spends most of its
// time on styles. This one reads only names and shapes.

/** Follows `path` down through child elements, whatever their namespace prefix. */
function listChildren(parent: Element, ...path: string[]): Element[] {
  const [localName, ...remainingPath] = path;
  const children: Element[] = [];
  for (let node = parent.firstChild; node; node = node.nextSibling) {
    const isElement = node.nodeType === node.ELEMENT_NODE;
    if (isElement && (!localName || node.localName === localName)) children.push(node as Element);
  }
  return remainingPath.length > 0
    ? children.flatMap(child => listChildren(child, ...remainingPath))
    : children;
}

function readCoordinates(element: Element): Position[] {
  return parseKmlCoordinates(listChildren(element, 'coordinates')[0]?.textContent ?? '');
}

function readGeometries(element: Element): Geometry[] {
  switch (element.localName) {
    case 'MultiGeometry':
    case 'MultiTrack':
      return listChildren(element).flatMap(readGeometries);
    case 'Polygon': {
      const rings = ['outerBoundaryIs', 'innerBoundaryIs'].flatMap(boundary =>
        listChildren(element, boundary, 'LinearRing'),
      );
      return [{ type: 'Polygon', coordinates: rings.map(readCoordinates) }];
    }
    case 'LineString':
    case 'LinearRing':
      return [{ type: 'LineString', coordinates: readCoordinates(element) }];
    case 'Track': {
      const coordinates = listChildren(element, 'coord').map(({ textContent }) =>
        (textContent ?? '').trim().split(/\s+/).map(parseDegrees),
      );
      return [{ type: 'LineString', coordinates }];
    }
    default:
      return [];
  }
}

function readPlacemark(placemark: Element): Feature {
  const fields = [
    ...listChildren(placemark, 'ExtendedData', 'Data'),
    ...listChildren(placemark, 'ExtendedData', 'SchemaData', 'SimpleData'),
  ].map(field => [
    field.getAttribute('name'),
    (listChildren(field, 'value')[0] ?? field).textContent,
  ]);
  const names = listChildren(placemark, 'name').map(name => ['name', name.textContent]);
  return {
    type: 'Feature',
    properties: Object.fromEntries([...fields, ...names]),
    geometry: {
      type: 'GeometryCollection',
      geometries: listChildren(placemark).flatMap(readGeometries),
    },
  };
}

export function convertKmlToGeoJson(document: Document): FeatureCollection {
  const placemarks = document.getElementsByTagNameNS('*', 'Placemark');
  return { type: 'FeatureCollection', features: Array.from(placemarks, readPlacemark) };
}
