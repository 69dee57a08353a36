import workSettings from '../../data/commentary/work.json';
import type { PackImporter } from '../../packImporter';
import { createCommentaryImporter } from './commentaryImporter';

export const importer: PackImporter = createCommentaryImporter(workSettings);
