import { convertFiles, readLinks } from '@/testing/conversion';
import { createSolidJpeg } from '@/testing/conversionFixtures';
import { setUpOfficeEnvironment } from '@/testing/officeEnvironment';
import { readPageSizes } from '@/testing/navigationInspection';
import { LINK_URL, createPptx, formatShape, formatSlidePicture } from '@/testing/officeFixtures';
import { getPixel, renderPdfPage } from '@/testing/pdfInspection';

const RED_FILL = '<a:solidFill><a:srgbClr val="FF0000"/></a:solidFill>';
const RED_JPEG = createSolidJpeg([255, 0, 0]);

beforeAll(setUpOfficeEnvironment);

function convertSlides(...args: Parameters<typeof createPptx>) {
  return convertFiles({ 'deck.pptx': createPptx(...args) });
}

/** Returns a function that gives the colour at a point of the slide. */
async function renderSlide(shapes: string) {
  const { bytes } = await convertSlides([shapes], { image: RED_JPEG });
  const bitmap = await renderPdfPage(bytes, { widthPixels: 400 });
  return (x: number, y: number) => getPixel(bitmap, x, y);
}

function formatGradient(endColor: string) {
  return `<a:gradFill><a:gsLst><a:gs pos="0"><a:srgbClr val="FF0000"/></a:gs><a:gs pos="100000">${endColor}</a:gs></a:gsLst><a:lin ang="0"/></a:gradFill>`;
}

describe('convertPptx', () => {
  it('gives each page the size of the slide', async () => {
    const { bytes } = await convertSlides([formatShape({ text: 'One' })]);
    expect(await readPageSizes(bytes)).toEqual([{ width: 400, height: 300 }]);
  });

  it.each(['Größe Привет', '会議の資料', '회의 자료'])('keeps "%s" as selectable text', async (text) => {
    expect(await convertSlides([formatShape({ text })])).toMatchObject({ text, omissions: [] });
  });

  it('leaves out hidden slides', async () => {
    const slides = ['One', 'Secret', 'Three'].map((text) => formatShape({ text }));
    expect((await convertSlides(slides, { hiddenIndex: 1 })).pageTexts).toEqual(['One', 'Three']);
  });

  it('links text to its URL', async () => {
    const { bytes } = await convertSlides([
      formatShape({ text: 'Site', runProperties: '<a:hlinkClick r:id="hyperlink"/>' }),
    ]);
    expect(await readLinks(bytes)).toEqual([LINK_URL]);
  });

  it('links to the page of a slide that follows a hidden one', async () => {
    const runProperties = '<a:hlinkClick r:id="slide" action="ppaction://hlinksldjump"/>';
    const { bytes } = await convertSlides([formatShape({ text: 'Jump', runProperties }), '', ''], { hiddenIndex: 1 });
    expect(await readLinks(bytes)).toEqual([1]);
  });

  it.each(['§', 'Ø', 'ü', 'q', 'v', 'J'])('draws the Wingdings bullet "%s" as a symbol', async (code) => {
    const bullet = `<a:buFont typeface="Wingdings"/><a:buChar char="${code}"/>`;
    const { text, omissions } = await convertSlides([formatShape({ text: 'Item', bullet })]);
    expect(text).toMatch(/^[\p{S}•] ?Item$/u);
    expect(omissions).toEqual([]);
  });

  it('fills an ellipse and not its corners', async () => {
    const getColor = await renderSlide(formatShape({ preset: 'ellipse', shapeProperties: RED_FILL }));
    expect([getColor(135, 120), getColor(120, 110)]).toEqual([
      [255, 0, 0],
      [255, 255, 255],
    ]);
  });

  it('draws a gradient', async () => {
    const getColor = await renderSlide(formatShape({ shapeProperties: formatGradient('<a:srgbClr val="0000FF"/>') }));
    expect(getColor(102, 150)[0]).toBeGreaterThan(230);
    expect(getColor(298, 150)[0]).toBeLessThan(40);
  });

  it('fades a gradient to a transparent stop', async () => {
    const shapeProperties = formatGradient('<a:srgbClr val="FF0000"><a:alpha val="0"/></a:srgbClr>');
    const getColor = await renderSlide(formatShape({ shapeProperties }));
    expect(getColor(102, 150)[1]).toBeLessThan(25);
    expect(getColor(298, 150)[1]).toBeGreaterThan(230);
  });

  it('draws a pattern fill in each of two conversions on one thread', async () => {
    const shapeProperties = `<a:pattFill prst="lgCheck"><a:fgClr><a:srgbClr val="FF0000"/></a:fgClr>
      <a:bgClr><a:srgbClr val="0000FF"/></a:bgClr></a:pattFill>`;
    await renderSlide(formatSlidePicture() + formatShape({ shapeProperties }));
    const getColor = await renderSlide(formatShape({ shapeProperties }));
    const reds = Array.from({ length: 40 }, (_, index) => getColor(150 + index, 151)[0]);
    expect(Math.max(...reds) - Math.min(...reds)).toBeGreaterThan(150);
  });

  it('blurs the edge of a shadow', async () => {
    const shadow = '<a:outerShdw blurRad="127000" dist="381000" dir="0"><a:srgbClr val="000000"/></a:outerShdw>';
    const getColor = await renderSlide(
      formatShape({ shapeProperties: `${RED_FILL}<a:effectLst>${shadow}</a:effectLst>` }),
    );
    const [inside, edge, outside] = [310, 330, 350].map((x) => getColor(x, 150)[0]);
    expect([inside, outside]).toEqual([0, 255]);
    expect(Math.abs(edge - 128)).toBeLessThan(50);
  });

  it('stores a JPEG once and without re-encoding', async () => {
    const { bytes } = await convertSlides([formatSlidePicture(), formatSlidePicture()], { image: RED_JPEG });
    const file = Buffer.from(bytes);
    expect(file.indexOf(RED_JPEG)).toBeGreaterThan(0);
    expect(file.lastIndexOf(RED_JPEG)).toBe(file.indexOf(RED_JPEG));
  });

  it('applies a colour effect to a picture', async () => {
    const [red, green] = (await renderSlide(formatSlidePicture('<a:grayscl/>')))(200, 150);
    expect(red).toBe(green);
    expect(red).toBeLessThan(128);
  });

  it('reports a picture that cannot be decoded', async () => {
    const { omissions } = await convertSlides([formatSlidePicture()], { image: new Uint8Array(100).fill(7) });
    expect(omissions).toEqual(['unsupportedImages']);
  });

  it('stops between slides when cancelled', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(convertFiles({ 'deck.pptx': createPptx(['', '']) }, options)).rejects.toMatchObject({
      code: 'cancelled',
    });
  });

  it('refuses a presentation with a damaged slide', async () => {
    await expect(convertSlides(['', '<p:sp'])).rejects.toMatchObject({ code: 'damagedDocument' });
  });
});
