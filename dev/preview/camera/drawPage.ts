import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import writerWasmUrl from 'zxing-wasm/writer/zxing_writer.wasm?url';

import { fontFamilies } from '@/theme/typography';

type Context = OffscreenCanvasRenderingContext2D;

const PAGE_WIDTH = 680;
const PAGE_HEIGHT = 962;
const QR_CODE_TEXT = 'https://upbhulekh.gov.in/';
const WRITER_OVERRIDES = { locateFile: () => writerWasmUrl };

const PAGE_LINES = [
  'सेवा में,',
  'उप जिलाधिकारी महोदय, तहसील सदर',
  '',
  'विषय: गाटा संख्या 214 की पैमाइश कराने के संबंध में',
  '',
  'महोदय,',
  'निवेदन है कि ग्राम खिरिया में स्थित गाटा संख्या 214,',
  'रकबा 0.2604 हेक्टेयर, खतौनी के खाता संख्या 128 में दर्ज है।',
  'खेत की उत्तरी मेड़ वर्षा में बह गई है, जिससे सीमा स्पष्ट',
  'नहीं रह गई है। कृपया राजस्व संहिता की धारा 24 के अंतर्गत',
  'पैमाइश कराकर सीमा चिह्न लगवाने की कृपा करें।',
  '',
  'संलग्न: खतौनी की नकल और नक्शा',
  '',
  'दिनांक: 12/01/2027',
];

/** Leaves the context in the page's coordinates. */
function drawBlankPageOnDesk(context: Context, tiltRadians: number): void {
  for (let y = 0; y < 1200; y += 4) {
    context.fillStyle = `hsl(26 38% ${25 + 2 * Math.sin(y / 9) + 2 * Math.sin(y / 61)}%)`;
    context.fillRect(0, y, 900, 5);
  }
  context.translate(450, 600);
  context.rotate(tiltRadians);
  context.translate(-PAGE_WIDTH / 2, -PAGE_HEIGHT / 2);
  const lighting = context.createLinearGradient(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  lighting.addColorStop(0, '#F6F3EA');
  lighting.addColorStop(1, '#D2CDC0');
  context.fillStyle = lighting;
  context.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  context.fillStyle = '#22242A';
}

export async function drawPageOnDesk(context: Context, variant: number): Promise<void> {
  const headingFont = `34px "${fontFamilies.semiBold}"`;
  const bodyFont = `22px "${fontFamilies.regular}"`;
  await Promise.all([headingFont, bodyFont].map(font => document.fonts.load(font)));

  drawBlankPageOnDesk(context, variant % 2 === 0 ? 0.06 : -0.04);
  context.font = headingFont;
  context.textAlign = 'center';
  context.fillText('प्रार्थना पत्र', PAGE_WIDTH / 2, 110);
  context.font = bodyFont;
  context.fillText(`पृष्ठ ${variant + 1}`, PAGE_WIDTH / 2, PAGE_HEIGHT - 50);
  context.textAlign = 'left';
  PAGE_LINES.forEach((line, index) => context.fillText(line, 64, 190 + index * 44));
}

export async function drawQrCodeOnDesk(context: Context): Promise<void> {
  prepareZXingModule({ overrides: WRITER_OVERRIDES });
  const { image } = await writeBarcode(QR_CODE_TEXT, { format: 'QRCode', scale: 12 });
  if (!image) throw new Error(`Cannot encode ${QR_CODE_TEXT} as a QR code.`);

  drawBlankPageOnDesk(context, 0.04);
  context.globalCompositeOperation = 'multiply';
  context.drawImage(await createImageBitmap(image), 140, 281, 400, 400);
}
