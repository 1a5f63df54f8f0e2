import type { LatLng } from '@/domain/geometry/types';

import { parsePosition } from './coordinates';
import { convertPath, type OutlineCandidate } from './outlineCandidates';
import { findText, type ProgressReporter, streamXml, type XmlElement } from './streamXml';

function readPoint({ attributes }: XmlElement): LatLng {
  return parsePosition(attributes.lon, attributes.lat);
}

/** Lists each route and track segment, then the polygon through the waypoints. */
export async function readGpxOutlines(
  xml: string,
  reportProgress: ProgressReporter,
): Promise<OutlineCandidate[]> {
  const outlineGroups: OutlineCandidate[][] = [];
  const waypoints: LatLng[] = [];
  const pendingPoints: LatLng[] = [];
  const pendingSegments: LatLng[][] = [];

  const addPoint = (element: XmlElement) => pendingPoints.push(readPoint(element));
  const endSegment = () => pendingSegments.push(pendingPoints.splice(0));
  function endLine(element: XmlElement): void {
    endSegment();
    const name = findText(element, 'name');
    const segments = pendingSegments.splice(0);
    outlineGroups.push(segments.flatMap(points => convertPath(name, 'line', points)));
  }

  await streamXml(
    xml,
    {
      wpt: element => waypoints.push(readPoint(element)),
      rtept: addPoint,
      trkpt: addPoint,
      trkseg: endSegment,
      rte: endLine,
      trk: endLine,
    },
    reportProgress,
  );
  // A handheld receiver stores each marked corner as a waypoint.
  return [...outlineGroups.flat(), ...convertPath('', 'polygon', waypoints)];
}
