import sharp from 'sharp';

export const PDF_CONTENT = Buffer.from(
  '%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n',
);

export function createImage({ width = 8, height = 8 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } });
}

/** Returns the id of the stored file. */
export async function uploadPdf(client, content = PDF_CONTENT) {
  return (await client.upload('document.pdf', content)).body.id;
}

/** Returns the id of the stored file. */
export async function uploadPhoto(client) {
  return (await client.upload('photo.jpg', await createImage().jpeg().toBuffer())).body.id;
}
