import type { Photos, Picture } from '@yedina/mobile/src/device/photos';

async function decode(uri: string): Promise<ImageBitmap> {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}

function draw(
  width: number,
  height: number,
  quality: number,
  paint: (context: CanvasRenderingContext2D) => void,
): Picture {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (context) paint(context);
  const uri = canvas.toDataURL('image/jpeg', quality);
  return { uri, width, height, bytes: uri.length * 0.75 };
}

export const photos: Photos = {
  pickFromLibrary: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
      });
      input.onchange = (): void =>
        resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
      input.oncancel = (): void => resolve(null);
      input.click();
    }),

  async turn(uri, degrees) {
    const image = await decode(uri);
    const [width, height] =
      degrees % 180 === 0 ? [image.width, image.height] : [image.height, image.width];
    return draw(width, height, 0.92, (context) => {
      context.translate(width / 2, height / 2);
      context.rotate((degrees * Math.PI) / 180);
      context.drawImage(image, -image.width / 2, -image.height / 2);
    });
  },

  async crop(uri, area, { width, quality }) {
    const image = await decode(uri);
    const height = Math.round((width * area.height) / area.width);
    return draw(width, height, quality, (context) =>
      context.drawImage(
        image,
        area.originX,
        area.originY,
        area.width,
        area.height,
        0,
        0,
        width,
        height,
      ),
    );
  },

  forgetDownloaded: async () => undefined,
};
