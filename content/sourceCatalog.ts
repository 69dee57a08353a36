import { z } from 'zod';
import sourcesJson from './sources.json';

export type SourceId = keyof typeof sourcesJson;

const sourceSchema = z.strictObject({
  repository: z.string().regex(/^[\w.-]+\/[\w.-]+$/),
  commit: z.string().regex(/^[0-9a-f]{40}$/),
  paths: z.array(z.string()).nonempty(),
  title: z.string(),
  licence: z.string().nullable(),
  credit: z.string(),
  rights: z.enum(['open', 'permissionRequired']),
  releaseDecision: z
    .discriminatedUnion('action', [
      z.strictObject({ action: z.literal('include'), permission: z.string().trim().nonempty() }),
      z.strictObject({ action: z.literal('exclude') }),
    ])
    .optional(),
});

export type ContentSource = z.infer<typeof sourceSchema>;

export type SourceCatalog = Record<string, ContentSource>;

function parseSourceCatalog(json: unknown): SourceCatalog {
  const { data, error } = z.record(z.string(), sourceSchema).safeParse(json);
  if (error) throw new Error(`content/sources.json is invalid:\n${z.prettifyError(error)}`);
  return data;
}

export const SOURCE_CATALOG = parseSourceCatalog(sourcesJson);

/** Returns the ids that a release leaves out. Throws while a source that needs permission has no decision. */
export function listReleaseExclusions(catalog: SourceCatalog): string[] {
  const entries = Object.entries(catalog);
  const undecidedEntries = entries.filter(
    ([, source]) => source.rights === 'permissionRequired' && !source.releaseDecision,
  );
  if (undecidedEntries.length > 0) {
    throw new Error(
      [
        'These sources require permission before a release:',
        ...undecidedEntries.map(([sourceId, source]) => `  ${sourceId} (${source.repository})`),
        'In content/sources.json set "releaseDecision" of each to { "action": "exclude" }',
        'or to { "action": "include", "permission": "<who granted it, and when>" }.',
      ].join('\n'),
    );
  }
  return entries.filter(([, source]) => source.releaseDecision?.action === 'exclude').map(([id]) => id);
}
