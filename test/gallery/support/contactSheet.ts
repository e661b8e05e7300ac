import { join } from 'node:path';

const FOLDER = '.cache/gallery';

const picture = ({ width, scale }, jpeg) =>
  `<img width="${width * scale}" src="data:image/jpeg;base64,${jpeg.toString('base64')}">`;

/** Joins each device's pictures into one file. */
export async function saveContactSheet(page, name, picturesByDevice) {
  const groups = [...picturesByDevice].map(
    ([device, pictures]) =>
      `<div style="flex-direction: ${device.width > device.height ? 'column' : 'row'}">
        ${pictures.map((jpeg) => picture(device, jpeg)).join('')}
      </div>`,
  );
  await page.setViewportSize({ width: 1600, height: 1436 });
  await page.setContent(`
    <style>body, div { display: flex; flex-wrap: wrap; gap: 8px; background: #555 }</style>
    ${groups.join('')}`);
  await page.screenshot({ path: join(FOLDER, `${name.replaceAll(/\W+/g, '-')}.jpg`) });
}
