import {
  type PDFContext,
  PDFInvalidObject,
  PDFName,
  type PDFObject,
  PDFObjectStream,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

type IndirectObject = [PDFRef, PDFObject];

/** A row of the cross-reference stream (ISO 32000-1, table 18), by object number. */
type CrossReferenceRows = Map<number, [type: number, location: number, index: number]>;

const ROW_TYPES = { free: 0, uncompressed: 1, compressed: 2 };
const FIELD_WIDTHS = [1, 4, 2];
const ROW_BYTES = 7;
const MAX_GENERATION_NUMBER = 65_535;
const OBJECTS_PER_STREAM = 200;
/** Object streams need version 1.5, and the header that precedes them must say so. */
const MIN_VERSION = 1.7;
/** A comment of bytes above 127 marks the file as binary. */
const BINARY_COMMENT = '%\u00e2\u00e3';

const textEncoder = new TextEncoder();

function serializeObject(object: PDFObject): Uint8Array {
  const bytes = new Uint8Array(object.sizeInBytes());
  object.copyBytesInto(bytes, 0);
  return bytes;
}

function serializeIndirectObject([ref, object]: IndirectObject): Uint8Array[] {
  const start = textEncoder.encode(`${ref.objectNumber} ${ref.generationNumber} obj\n`);
  if (!(object instanceof PDFStream)) {
    return [start, serializeObject(object), textEncoder.encode('\nendobj\n')];
  }
  object.updateDict();
  return [
    start,
    serializeObject(object.dict),
    textEncoder.encode('\nstream\n'),
    object.getContents(),
    textEncoder.encode('\nendstream\nendobj\n'),
  ];
}

function canJoinObjectStream([ref, object]: IndirectObject): boolean {
  return (
    ref.generationNumber === 0 &&
    !(object instanceof PDFStream) &&
    !(object instanceof PDFInvalidObject)
  );
}

function createCrossReferenceStream(context: PDFContext, rows: CrossReferenceRows): PDFStream {
  const sortedRows = [...rows].sort(([first], [second]) => first - second);
  const table = new DataView(new ArrayBuffer(sortedRows.length * ROW_BYTES));
  const subsections: [firstNumber: number, rowCount: number][] = [];
  for (const [rowIndex, [objectNumber, [type, location, index]]] of sortedRows.entries()) {
    table.setUint8(rowIndex * ROW_BYTES, type);
    table.setUint32(rowIndex * ROW_BYTES + 1, location);
    table.setUint16(rowIndex * ROW_BYTES + 5, index);
    const subsection = subsections[subsections.length - 1];
    if (subsection && subsection[0] + subsection[1] === objectNumber) subsection[1]++;
    else subsections.push([objectNumber, 1]);
  }
  const { Root, Info, ID } = context.trailerInfo;
  return context.flateStream(new Uint8Array(table.buffer), {
    Type: PDFName.of('XRef'),
    Size: (sortedRows[sortedRows.length - 1]?.[0] ?? 0) + 1,
    W: FIELD_WIDTHS,
    Index: subsections.flat(),
    Root,
    Info,
    ID,
  });
}

/**
 * Returns a file of `objects` as consecutive segments. Unlike pdf-lib's own writer, it does not copy
 * the contents of streams, and its time is linear in the number of objects.
 */
export function serializePdf(context: PDFContext, objects: IndirectObject[]): Uint8Array[] {
  const version = Math.max(MIN_VERSION, Number(context.header.getVersionString()));
  const header = textEncoder.encode(`%PDF-${version.toFixed(1)}\n${BINARY_COMMENT}\n`);
  const segments: Uint8Array[] = [header];
  const rows: CrossReferenceRows = new Map([[0, [ROW_TYPES.free, 0, MAX_GENERATION_NUMBER]]]);
  let offset = header.length;
  let lastObjectNumber = context.largestObjectNumber;

  function appendObject([ref, object]: IndirectObject): void {
    rows.set(ref.objectNumber, [ROW_TYPES.uncompressed, offset, ref.generationNumber]);
    for (const segment of serializeIndirectObject([ref, object])) {
      segments.push(segment);
      offset += segment.length;
    }
  }

  objects.filter(object => !canJoinObjectStream(object)).forEach(appendObject);
  const compressibleObjects = objects.filter(canJoinObjectStream);
  for (let start = 0; start < compressibleObjects.length; start += OBJECTS_PER_STREAM) {
    const members = compressibleObjects.slice(start, start + OBJECTS_PER_STREAM);
    const streamNumber = ++lastObjectNumber;
    members.forEach(([ref], index) =>
      rows.set(ref.objectNumber, [ROW_TYPES.compressed, streamNumber, index]),
    );
    appendObject([
      PDFRef.of(streamNumber),
      PDFObjectStream.withContextAndObjects(context, members),
    ]);
  }

  const crossReferenceOffset = offset;
  rows.set(++lastObjectNumber, [ROW_TYPES.uncompressed, crossReferenceOffset, 0]);
  appendObject([PDFRef.of(lastObjectNumber), createCrossReferenceStream(context, rows)]);
  return [...segments, textEncoder.encode(`startxref\n${crossReferenceOffset}\n%%EOF\n`)];
}
