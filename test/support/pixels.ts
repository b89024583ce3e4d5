import sharp from 'sharp';

/** What is on the screen. Gives the `[red, green, blue]` of a pixel of the device. */
export async function screenPixels(page) {
  const { data, info } = await sharp(await page.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return (x, y) => {
    const at = 3 * (Math.round(y) * info.width + Math.round(x));
    return [...data.subarray(at, at + 3)];
  };
}

/** The colour at a point as `#rgb`, which is coarse enough to survive compression. */
export async function colorAt(page, { x, y }) {
  const pixel = (await screenPixels(page))(x, y);
  return `#${pixel.map(channel => Math.round(channel / 17).toString(16)).join('')}`;
}
