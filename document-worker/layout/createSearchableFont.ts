import { create, type Font, type Glyph, type GlyphRun, type Subset } from 'fontkit';

import { encodeTrueType, type Outline } from './encodeTrueType';

const DEVANAGARI = /\p{Script=Devanagari}/u;

/** A glyph with the marks that sit on it. The PDF draws it as one glyph. */
interface Cluster {
  parts: { glyph: Glyph; x: number; y: number }[];
  advanceWidth: number;
}

/** Makes at most `maxCount` clusters, because each needs a character to extract as. */
function groupIntoClusters({ glyphs, positions }: GlyphRun, maxCount: number): Cluster[] {
  const clusters: Cluster[] = [];
  glyphs.forEach((glyph, index) => {
    const { xAdvance = 0, xOffset = 0, yOffset = 0 } = positions[index] ?? {};
    let cluster = clusters[clusters.length - 1];
    if (!cluster || (xAdvance > 0 && clusters.length < maxCount)) {
      cluster = { parts: [], advanceWidth: 0 };
      clusters.push(cluster);
    }
    cluster.parts.push({ glyph, x: cluster.advanceWidth + xOffset, y: yOffset });
    cluster.advanceWidth += xAdvance;
  });
  return clusters;
}

/**
 * Distributes code points, in logical order, over clusters in visual order. Read left to right,
 * the clusters then spell the text, although ि is drawn before its consonant and र् after it.
 */
function sliceCodePoints(codePoints: number[], clusters: Cluster[]): number[][] {
  const remaining = [...codePoints];
  return clusters.map(({ parts }, index) => {
    const laterClusterCount = clusters.length - index - 1;
    if (laterClusterCount === 0) return remaining;
    const ownCount = Math.max(1, parts.flatMap(part => part.glyph.codePoints).length);
    return remaining.splice(0, Math.min(ownCount, remaining.length - laterClusterCount));
  });
}

function getOutline({ parts, advanceWidth }: Cluster): Outline {
  const commands = parts.flatMap(({ glyph, x, y }) => glyph.path.translate(x, y).commands);
  return { commands, advanceWidth };
}

/**
 * Returns a fontkit font, for PDFKit, whose Hindi text can be searched and copied.
 *
 * PDFKit maps each glyph to one piece of text and positions marks separately, so readers extract
 * खिरिया as िखिरया and move marks to the end of the word. This font presents each pairing of a
 * cluster and a slice of text as a glyph of its own, and embeds those glyphs.
 */
export function createSearchableFont(fontBytes: Uint8Array): Font {
  const font = create(fontBytes) as Font;
  const shapeText = font.layout.bind(font);
  const idsByKey = new Map<string, number>();
  const outlinesById: Outline[] = [];

  function getClusterId(cluster: Cluster, codePoints: number[]): number {
    const placements = cluster.parts.map(({ glyph, x, y }) => [glyph.id, x, y]);
    const key = JSON.stringify([placements, cluster.advanceWidth, codePoints]);
    const id = idsByKey.get(key) ?? outlinesById.push(getOutline(cluster)) - 1;
    idsByKey.set(key, id);
    return id;
  }

  function layout(text: string): GlyphRun {
    // fontkit takes the script from the first letter, which leaves "No.खिरिया" unshaped.
    const run = shapeText(text, DEVANAGARI.test(text) ? 'dev2' : 'latn');
    const textCodePoints = Array.from(text, character => character.codePointAt(0) ?? 0);
    const clusters = groupIntoClusters(run, textCodePoints.length);
    const slices = sliceCodePoints(textCodePoints, clusters);
    run.glyphs = clusters.map((cluster, index) => {
      const codePoints = slices[index] ?? [];
      const id = getClusterId(cluster, codePoints);
      return { id, codePoints, advanceWidth: cluster.advanceWidth } as Glyph;
    });
    run.positions = clusters.map(({ advanceWidth }) => ({
      xAdvance: advanceWidth,
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    }));
    return run;
  }

  function createSubset(): Subset {
    const missingGlyph: Outline = { commands: [], advanceWidth: 0 };
    const outlines = [missingGlyph];
    const subsetIds = new Map<number, number>();
    return {
      includeGlyph(id: number) {
        const subsetId = subsetIds.get(id) ?? outlines.push(outlinesById[id] ?? missingGlyph) - 1;
        subsetIds.set(id, subsetId);
        return subsetId;
      },
      encode: () => encodeTrueType(font, outlines),
    };
  }

  return Object.assign(font, { layout, createSubset });
}
