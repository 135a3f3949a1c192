import { expect } from '@playwright/test';

/**
 * Makes a page's camera film a canvas. The app gets real video frames, and must decode them itself.
 * `holdUp(png)` puts a picture in front of the lens; with no picture it clears the view.
 */
export async function fitCamera(page) {
  await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const scene = canvas.getContext('2d');
    // A hand shakes, so no two frames are alike and the camera reports each one.
    let frame = 0;
    setInterval(() => {
      scene.fillStyle = 'grey';
      scene.fillRect(0, 0, 640, 480);
      if (globalThis.inView) scene.drawImage(globalThis.inView, 130 + (frame++ % 23), 60, 360, 360);
    }, 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();

    // The scanner takes a bitmap of the video for each frame that it reads.
    globalThis.framesRead = 0;
    const { createImageBitmap } = globalThis;
    globalThis.createImageBitmap = (source, ...rest) => {
      if (source instanceof HTMLVideoElement) globalThis.framesRead++;
      return createImageBitmap(source, ...rest);
    };
  });

  return {
    holdUp: png =>
      page.evaluate(
        async bytes => {
          globalThis.inView = bytes && (await createImageBitmap(new Blob([new Uint8Array(bytes)])));
        },
        png && [...png],
      ),
    /** Waits until the scanner has read this many more frames. */
    async read(frames) {
      const read = () => page.evaluate(() => globalThis.framesRead);
      const target = (await read()) + frames;
      await expect.poll(read, { timeout: 120_000, intervals: [200] }).toBeGreaterThan(target);
    },
  };
}

export const passCode = page => page.getByRole('img', { name: 'Your pass, as a QR code' });
