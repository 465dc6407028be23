import sharp from 'sharp';

/** A real JPEG for the photo picker: `color`, with a white band along its stored top edge. */
export async function jpeg({
  width = 640,
  height = 480,
  color = '#d9808e',
  orientation = 1,
  exif = {},
} = {}) {
  const buffer = await sharp({
    create: { width, height: height * 0.75, channels: 3, background: color },
  })
    .extend({ top: height / 4, background: '#ffffff' })
    .withMetadata({ orientation })
    .withExifMerge(exif)
    .jpeg()
    .toBuffer();
  return { name: 'picture.jpg', mimeType: 'image/jpeg', buffer };
}
