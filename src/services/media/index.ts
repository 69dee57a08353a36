import type { PackReader } from '../packReader';

export type MediaServices = { packReader: PackReader };
