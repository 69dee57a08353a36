import { z } from 'zod';

export const storedValueSchema = z.object({ version: z.int(), data: z.unknown() });

/** One entry of a store, as it is written to storage and to a backup. */
export type StoredValue = z.infer<typeof storedValueSchema>;

export type StoreDefinition<T> = {
  /** Part of every storage key and of the backup format, so it never changes. */
  name: string;
  version: number;
  schema: z.ZodType<T>;
  isBackedUp: boolean;
};

/** Throws when `storedValue` has another version or does not match the schema. */
export function parseStoredValue<T>(definition: StoreDefinition<T>, storedValue: unknown): T {
  const { version, data } = storedValueSchema.parse(storedValue);
  if (version !== definition.version) {
    throw new Error(
      `version of store "${definition.name}" must be ${definition.version}, received ${version}`,
    );
  }
  return definition.schema.parse(data);
}

export function createStoredValue(definition: StoreDefinition<unknown>, data: unknown): StoredValue {
  return { version: definition.version, data };
}
