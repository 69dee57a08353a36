import path from 'node:path';
import sharp from 'sharp';
import { PALETTES } from '@/constants/palettes';
import { ROOT_DIRECTORY } from '../content/paths';
import { runCommand } from '../content/runCommand';

const ICON_SIZE = 1024;

/** The emblem keeps the margin that Android's adaptive icon needs. Other icons crop it. */
const CROP_REGION = { left: 137, top: 122, width: 750, height: 750 };

function getImagePath(fileName: string): string {
  return path.join(ROOT_DIRECTORY, 'assets', 'images', fileName);
}

runCommand(async () => {
  const emblem = sharp(getImagePath('emblem.svg'));
  await emblem.clone().toFile(getImagePath('emblem.png'));

  const croppedEmblem = emblem.extract(CROP_REGION);
  await croppedEmblem.clone().resize(96).toFile(getImagePath('notification.png'));
  await croppedEmblem
    .resize(ICON_SIZE)
    .flatten({ background: PALETTES.light.primary })
    .toFile(getImagePath('icon.png'));
});
