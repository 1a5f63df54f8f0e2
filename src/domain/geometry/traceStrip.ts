import { listSides, type Side } from './planar';

/** A vertex in the frame of the cuts. */
export interface SweepVertex {
  /** Across the cuts. A vertex on a cut has exactly that cut's offset. */
  offset: number;
  /** Along the cuts. */
  along: number;
}

/**
 * The pieces of a simple polygon that lie between two cuts, and the edges of `ring` that bound them.
 * `ring` must already have a vertex wherever it meets either cut.
 */
export function traceStrip<Vertex extends SweepVertex>(
  ring: readonly Vertex[],
  lowOffset: number,
  highOffset: number,
): { pieces: Vertex[][]; edges: Side<Vertex>[] } {
  const edges = listSides(ring).filter(
    ({ start, end }) =>
      Math.max(start.offset, end.offset) > lowOffset &&
      Math.min(start.offset, end.offset) < highOffset,
  );

  const edgesByStart = new Map(edges.map(edge => [edge.start, edge]));
  const nextEdges = new Map(edges.map(edge => [edge, edgesByStart.get(edge.end)]));
  // Along a cut, the boundary alternately leaves and enters the strip, so the n-th exit continues
  // at the n-th entry.
  for (const cutOffset of [lowOffset, highOffset]) {
    const entries = edges
      .filter(edge => edge.start.offset === cutOffset)
      .sort((first, second) => first.start.along - second.start.along);
    edges
      .filter(edge => edge.end.offset === cutOffset)
      .sort((first, second) => first.end.along - second.end.along)
      .forEach((exit, index) => nextEdges.set(exit, entries[index]));
  }

  const pieces: Vertex[][] = [];
  const unvisitedEdges = new Set(edges);
  for (const firstEdge of edges) {
    const piece: Vertex[] = [];
    let edge: Side<Vertex> | undefined = firstEdge;
    while (edge && unvisitedEdges.delete(edge)) {
      const nextEdge: Side<Vertex> | undefined = nextEdges.get(edge);
      piece.push(edge.start);
      if (edge.end !== nextEdge?.start) piece.push(edge.end);
      edge = nextEdge;
    }
    if (piece.length > 0) pieces.push(piece);
  }
  return { pieces, edges };
}
