import { PHOTO_FORMAT, type ShrinkImage, shrunkSize } from './file-store';

/** On a canvas, since the manipulator's web build resamples in JavaScript and stalls the page. */
export const shrinkImage: ShrinkImage = async (bytes) => {
  const picture = await createImageBitmap(new Blob([bytes as BlobPart]));
  const { width, height } = shrunkSize(picture.width, picture.height);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('No canvas is available.');
  // JPEG has no transparency, which would otherwise turn black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, width, height);
  picture.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_FORMAT.quality });
  return new Uint8Array(await jpeg.arrayBuffer());
};
