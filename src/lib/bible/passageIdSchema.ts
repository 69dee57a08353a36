import { z } from 'zod';
import { parsePassageId } from './passage';

export const passageIdSchema = z.string().refine((passageId) => parsePassageId(passageId) !== null);
