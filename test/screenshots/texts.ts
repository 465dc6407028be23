import sharp from 'sharp';

/** Each piece of text that is in view and in use, with its place and colour. */
export function textsInView(page) {
  return page.evaluate(() => {
    const found = [];
    const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const { parentElement: element, data: text } = walker.currentNode;
      if (!text.trim() || element.closest('[aria-disabled=true]')) continue;
      const range = document.createRange();
      range.selectNode(walker.currentNode);
      const [line] = range.getClientRects();
      if (!line) continue;
      const box = element.getBoundingClientRect();
      const [x, y] = [line.left + 2, line.top + line.height / 2];
      if (document.elementFromPoint(x, y) !== element) continue;
      const last = Math.min(line.right, box.right) - 2;
      const end = document.elementFromPoint(last, y) === element ? last : x;
      const { color } = getComputedStyle(element);
      found.push({ text, x, y, end, right: box.right, color });
    }
    return found;
  });
}

function luminance(rgb) {
  const [r, g, b] = rgb.map((value) => {
    const share = value / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

/** The contrast of each text with the pixels that are really behind it. axe can't see through glass. */
export async function contrasts(page) {
  const texts = await textsInView(page);
  const style =
    '* { -webkit-text-fill-color: transparent !important; text-decoration: none !important }';
  const ground = sharp(await page.screenshot({ style, scale: 'css' })).removeAlpha();
  const { data, info } = await ground.raw().toBuffer({ resolveWithObject: true });
  return texts.flatMap(({ text, x, end, y, color }) =>
    [x, end].map((at) => {
      const offset = (Math.floor(y) * info.width + Math.floor(at)) * 3;
      const behind = [...data.subarray(offset, offset + 3)];
      const [r, g, b, alpha = 1] = color.match(/[\d.]+/g).map(Number);
      const drawn = [r, g, b].map((value, index) => value * alpha + behind[index] * (1 - alpha));
      const [dark, light] = [luminance(drawn), luminance(behind)].sort((p, q) => p - q);
      return { text, ratio: (light + 0.05) / (dark + 0.05) };
    }),
  );
}
