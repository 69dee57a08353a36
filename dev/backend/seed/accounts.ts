export type SeedAccount = { uid: string; email: string; displayName: string };

/** Sample accounts. They sign in like any other, with the code that the mail server prints. */
export const SEED_ACCOUNTS = {
  mina: { uid: 'seed-mina', email: 'mina@mangaleya.test', displayName: 'مينا' },
  mariam: { uid: 'seed-mariam', email: 'mariam@mangaleya.test', displayName: 'مريم' },
  kirollos: { uid: 'seed-kirollos', email: 'kirollos@mangaleya.test', displayName: 'كيرلس' },
  demiana: { uid: 'seed-demiana', email: 'demiana@mangaleya.test', displayName: 'دميانة' },
  editor: { uid: 'seed-editor', email: 'editor@mangaleya.test', displayName: 'خادم المحتوى' },
} satisfies Record<string, SeedAccount>;
