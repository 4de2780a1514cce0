import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** A one-page sketch of a shanked cutting tool. */
export function createSampleDrawing(title: string): Promise<Buffer> {
  const document = new PDFDocument({ size: 'A5', layout: 'landscape' });
  document.fontSize(16).text(title).fontSize(10).text('Sample drawing. Not to scale.');
  document.rect(110, 190, 170, 40).rect(280, 182, 200, 56).stroke();
  for (let fluteX = 280; fluteX < 480; fluteX += 25)
    document
      .moveTo(fluteX, 238)
      .lineTo(fluteX + 25, 182)
      .stroke();
  document.moveTo(90, 210).lineTo(500, 210).dash(6, { space: 4 }).stroke();
  document.end();
  return buffer(document);
}
