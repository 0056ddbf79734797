import type { Page } from '@playwright/test';

import { pressButton } from './phone';

/** A ring on a velvet ground of the given hue, as a JPEG file. */
export async function drawPhoto(page: Page, hue: number) {
  const dataUrl = await page.evaluate((groundHue) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 900 });
    const context = canvas.getContext('2d')!;
    const ground = context.createRadialGradient(600, 450, 50, 600, 450, 750);
    ground.addColorStop(0, `hsl(${groundHue} 50% 38%)`);
    ground.addColorStop(1, `hsl(${groundHue} 60% 12%)`);
    context.fillStyle = ground;
    context.fillRect(0, 0, 1200, 900);
    Object.assign(context, { strokeStyle: '#e9c46a', lineWidth: 48, fillStyle: '#eef7ff' });
    context.arc(600, 520, 190, 0, 2 * Math.PI);
    context.stroke();
    context.fill(new Path2D('M600 330 510 230 550 180h100l40 50z'));
    return canvas.toDataURL('image/jpeg');
  }, hue);
  const buffer = Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64');
  return { name: `photo-${hue}.jpg`, mimeType: 'image/jpeg', buffer };
}

export async function addPhotos(page: Page, files: Awaited<ReturnType<typeof drawPhoto>>[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'From library');
  await (await fileChooser).setFiles(files);
  await page.getByRole('button', { name: `Remove photo ${files.length}` }).waitFor();
}
