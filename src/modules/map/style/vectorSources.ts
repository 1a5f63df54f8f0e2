import type { Feature, Geometry } from 'geojson';

import type { LatLng } from '@/domain/geometry/types';
import { offsetPosition, toLngLat } from '@/domain/maps/mercator';
import type { GridLine } from '@/domain/maps/metricGrid';
import type { MapLayer, MapSource } from '@/ports/map';
import { mapColors } from '@/theme/mapColors';

import type { MapShape } from '../types';
import { ANCHOR_IDS } from './baseStyle';

const DEFAULT_FILL_OPACITY = 0.2;
const DEFAULT_LINE_WIDTH = 3;
const ACCURACY_CIRCLE_POINT_COUNT = 48;

/** Selects the layer that draws a feature. */
type Role = 'fill' | 'solid' | 'dashed' | 'dot';

function createFeature(role: Role, geometry: Geometry, properties: object = {}): Feature {
  return { type: 'Feature', geometry, properties: { role, ...properties } };
}

function selectRole(source: string, role: Role, name: string = role) {
  const filter: MapLayer['filter'] = ['==', ['get', 'role'], role];
  return { id: `${source}-${name}`, source, filter };
}

function createVectorSource(
  id: 'grid' | 'shapes' | 'user',
  features: Feature[],
  layers: MapLayer[],
): MapSource {
  const data = { type: 'geojson', features: { type: 'FeatureCollection', features } } as const;
  return { id, data, layers, beforeId: ANCHOR_IDS[id] };
}

export function createGridSource(lines: GridLine[], color: string): MapSource {
  const features = lines.map(({ points, isMajor }) =>
    createFeature(
      'solid',
      { type: 'LineString', coordinates: points.map(toLngLat) },
      { opacity: isMajor ? 0.6 : 0.25 },
    ),
  );
  return createVectorSource('grid', features, [
    {
      ...selectRole('grid', 'solid'),
      type: 'line',
      paint: { 'line-color': color, 'line-opacity': ['get', 'opacity'], 'line-width': 1 },
    },
  ]);
}

const SHAPE_LAYERS: MapLayer[] = [
  {
    ...selectRole('shapes', 'fill'),
    type: 'fill',
    paint: { 'fill-color': ['get', 'color'], 'fill-opacity': ['get', 'opacity'] },
  },
  {
    ...selectRole('shapes', 'solid', 'casing'),
    type: 'line',
    layout: { 'line-join': 'round', 'line-cap': 'round' },
    paint: { 'line-color': mapColors.casing, 'line-width': ['+', ['get', 'width'], 2] },
  },
  {
    ...selectRole('shapes', 'solid'),
    type: 'line',
    layout: { 'line-join': 'round', 'line-cap': 'round' },
    paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
  },
  {
    ...selectRole('shapes', 'dashed'),
    type: 'line',
    paint: {
      'line-color': ['get', 'color'],
      'line-width': ['get', 'width'],
      'line-dasharray': [2, 1.5],
    },
  },
  {
    ...selectRole('shapes', 'dot'),
    type: 'circle',
    paint: {
      'circle-color': ['get', 'color'],
      'circle-radius': 4,
      'circle-stroke-color': mapColors.casing,
      'circle-stroke-width': 1.5,
    },
  },
];

function createShapeFeatures(shape: MapShape): Feature[] {
  const { color, lineWidth: width = DEFAULT_LINE_WIDTH } = shape;
  const coordinates = shape.points.map(toLngLat);
  if (shape.kind === 'points') {
    return [createFeature('dot', { type: 'MultiPoint', coordinates }, { color })];
  }
  if (coordinates.length < 2) return [];

  const isClosed = shape.kind === 'polygon' && coordinates.length >= 3;
  const path = isClosed ? [...coordinates, ...coordinates.slice(0, 1)] : coordinates;
  const line = createFeature(
    shape.isDashed ? 'dashed' : 'solid',
    { type: 'LineString', coordinates: path },
    { color, width },
  );
  if (!isClosed) return [line];
  const opacity = shape.fillOpacity ?? DEFAULT_FILL_OPACITY;
  return [
    createFeature('fill', { type: 'Polygon', coordinates: [path] }, { color, opacity }),
    line,
  ];
}

export function createShapeSource(shapes: MapShape[]): MapSource {
  return createVectorSource('shapes', shapes.flatMap(createShapeFeatures), SHAPE_LAYERS);
}

const USER_LAYERS: MapLayer[] = [
  {
    ...selectRole('user', 'fill'),
    type: 'fill',
    paint: { 'fill-color': mapColors.userPosition, 'fill-opacity': 0.25 },
  },
  {
    ...selectRole('user', 'dot'),
    type: 'circle',
    paint: {
      'circle-color': mapColors.userPosition,
      'circle-radius': 7,
      'circle-stroke-color': mapColors.halo,
      'circle-stroke-width': 3,
    },
  },
];

export function createUserSource(position: LatLng & { accuracyM: number }): MapSource {
  const ring = Array.from({ length: ACCURACY_CIRCLE_POINT_COUNT + 1 }, (_, index) => {
    const angle =
      (2 * Math.PI * (index % ACCURACY_CIRCLE_POINT_COUNT)) / ACCURACY_CIRCLE_POINT_COUNT;
    const eastM = position.accuracyM * Math.cos(angle);
    const northM = position.accuracyM * Math.sin(angle);
    return toLngLat(offsetPosition(position, { eastM, northM }));
  });
  const features = [
    createFeature('fill', { type: 'Polygon', coordinates: [ring] }),
    createFeature('dot', { type: 'Point', coordinates: toLngLat(position) }),
  ];
  return createVectorSource('user', features, USER_LAYERS);
}
