import type { LatLng } from '../types';

interface ReferencePolygon {
  name: string;
  areaM2: number;
  perimeterM: number;
  points: LatLng[];
}

function parsePoints(text: string): LatLng[] {
  return text.split(' ').map(pair => {
    const [lat, lng] = pair.split(',').map(Number);
    return { lat: lat!, lng: lng! };
  });
}

/** Synthetic polygons, with the area and perimeter that GeographicLib's Planimeter gives on WGS84. */
export const REFERENCE_POLYGONS: ReferencePolygon[] = [
  {
    name: '100 m square, Lucknow',
    areaM2: 10000.001,
    perimeterM: 400,
    points: parsePoints(
      '26.85,80.95 26.849999996,80.951006175 26.850902514,80.951006183 26.850902518,80.95',
    ),
  },
  {
    name: '100 m square, clockwise',
    areaM2: 10000.001,
    perimeterM: 400,
    points: parsePoints(
      '26.850902518,80.95 26.850902514,80.951006183 26.849999996,80.951006175 26.85,80.95',
    ),
  },
  {
    name: '100 m square, Sonbhadra',
    areaM2: 10000.002,
    perimeterM: 400,
    points: parsePoints(
      '24.2,83 24.199999997,83.000984311 24.200902841,83.000984318 24.200902844,83',
    ),
  },
  {
    name: '100 m square, Saharanpur',
    areaM2: 10000,
    perimeterM: 400,
    points: parsePoints(
      '30,77.55 29.999999996,77.551036417 30.000902096,77.551036426 30.0009021,77.55',
    ),
  },
  {
    name: 'house plot triangle',
    areaM2: 54,
    perimeterM: 36,
    points: parsePoints('25.32,82.97 25.32,82.970089386 25.320108325,82.97'),
  },
  {
    name: '2 m by 400 m field path',
    areaM2: 800,
    perimeterM: 804,
    points: parsePoints(
      '27.18,78.02 27.179999942,78.024036475 27.180017991,78.024036476 27.18001805,78.02',
    ),
  },
  {
    name: 'concave L',
    areaM2: 7599.998,
    perimeterM: 460,
    points: parsePoints(
      '26.76,83.37 26.759999995,83.371206458 26.760361006,83.371206462 26.760361011,83.370402154 26.760992781,83.370402156 26.760992782,83.37',
    ),
  },
  {
    name: 'concave U',
    areaM2: 10099.998,
    perimeterM: 640,
    points: parsePoints(
      '25.45,78.57 25.449999992,78.57149136 25.450902685,78.571491372 25.450902689,78.571093673 25.450270804,78.571093667 25.450270807,78.570397697 25.450902692,78.570397699 25.450902693,78.57',
    ),
  },
  {
    name: 'across the UTM 43/44 boundary',
    areaM2: 32399.998,
    perimeterM: 720,
    points: parsePoints(
      '27.9,77.9995 27.899999988,78.001328292 27.901624275,78.00132832 27.901624287,77.9995',
    ),
  },
  {
    name: '3 km village boundary',
    areaM2: 7849999.965,
    perimeterM: 10714.873,
    points: parsePoints(
      '28.37,79.43 28.367290841,79.454483216 28.383531116,79.461628971 28.396166122,79.447346976 28.38894863,79.425918635',
    ),
  },
];
