import { createDirectoryPackReader } from '../../dev/directoryPackReader';
import { PACKS_DIRECTORY } from '../paths';

export const packReader = createDirectoryPackReader(PACKS_DIRECTORY);
