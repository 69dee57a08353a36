/** A reference inside a paragraph. `passageId` has the format of `formatPassageId`. */
export type VerseLink = { text: string; passageId: string };

export type Inline = string | VerseLink;

export type SpeakerRole = 'priest' | 'deacon' | 'people' | 'reader';

/** The one text format of commentary, dictionary articles, saints, service books, hymns and the shelf. */
export type Block =
  | { type: 'heading'; text: string; isSubheading?: boolean }
  | { type: 'paragraph'; content: Inline[]; transliteration?: string }
  | { type: 'rubric'; text: string }
  | { type: 'speaker'; role: SpeakerRole; text: string }
  | { type: 'verse'; verse: number; text: string }
  | { type: 'chorus'; text: string }
  /** A button that names which of several texts follows it, and offers the others. */
  | { type: 'choice'; choiceId: string; text: string };

export function getInlineText(inline: Inline): string {
  return typeof inline === 'string' ? inline : inline.text;
}

export function getBlockText(block: Block): string {
  return block.type === 'paragraph' ? block.content.map(getInlineText).join('') : block.text;
}

/** Turns a heading into a subheading, for text that is placed inside a section of another document. */
export function demoteHeading(block: Block): Block {
  return block.type === 'heading' ? { ...block, isSubheading: true } : block;
}
