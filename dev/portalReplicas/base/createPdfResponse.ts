import { PDFDocument } from '@cantoo/pdf-lib';

/** The bytes depend only on `text`, so a test can compare them with what was saved. */
export async function createReplicaPdf(text: string): Promise<Uint8Array<ArrayBuffer>> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.addPage().drawText(text, { x: 50, y: 780, size: 16 });
  return new Uint8Array(await pdf.save());
}

export async function createPdfResponse(text: string): Promise<Response> {
  const headers = { 'Content-Type': 'application/pdf' };
  return new Response(await createReplicaPdf(text), { headers });
}
