import { z } from 'zod';
import { formatPassageId, listVerseLocations, parsePassageIdOrThrow, type Passage } from './passage';
import { passageIdSchema } from './passageIdSchema';

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink', 'orange', 'purple'] as const;
export const MAX_NOTE_LENGTH = 2000;

const annotationSchema = z.object({ id: z.string(), ref: passageIdSchema, createdAt: z.iso.datetime() });
const highlightSchema = annotationSchema.extend({ color: z.enum(HIGHLIGHT_COLORS) });
const noteSchema = annotationSchema.extend({
  body: z.string().min(1).max(MAX_NOTE_LENGTH),
  updatedAt: z.iso.datetime(),
});

/** A highlight covers one verse. A bookmark or a note covers a range inside the chapter. */
export const chapterAnnotationsSchema = z.object({
  bookmarks: z.array(annotationSchema),
  highlights: z.array(highlightSchema),
  notes: z.array(noteSchema),
});

export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];
export type ChapterAnnotations = z.infer<typeof chapterAnnotationsSchema>;
export type AnnotationKind = keyof ChapterAnnotations;
export type Annotation = ChapterAnnotations[AnnotationKind][number];
export type Note = z.infer<typeof noteSchema>;

export type EditContext = { createId(): string; timestamp: string };

export type VerseMarks = { color?: HighlightColor; hasBookmark?: boolean; hasNote?: boolean };

export const EMPTY_ANNOTATIONS: ChapterAnnotations = { bookmarks: [], highlights: [], notes: [] };

export function getChapterKey({ book, chapter }: Passage): string {
  return formatPassageId({ book, chapter });
}

function listVerseNumbers(passage: Passage): number[] {
  return listVerseLocations(passage).map(({ verse }) => verse);
}

/** Both arguments belong to one chapter. */
export function filterOverlapping<T extends { ref: string }>(annotations: T[], passage: Passage): T[] {
  const verses = new Set(listVerseNumbers(passage));
  return annotations.filter(({ ref }) =>
    listVerseNumbers(parsePassageIdOrThrow(ref)).some((verse) => verses.has(verse)),
  );
}

/** Removes the bookmarks that overlap `passage`, or adds one when there is none. */
export function toggleBookmark(
  chapter: ChapterAnnotations,
  passage: Passage,
  context: EditContext,
): ChapterAnnotations {
  const existingBookmarks = filterOverlapping(chapter.bookmarks, passage);
  if (existingBookmarks.length > 0) return existingBookmarks.reduce(removeAnnotation, chapter);
  return insertAnnotation(chapter, createAnnotation(passage, context));
}

/** A null `color` removes the highlight. */
export function setHighlight(
  chapter: ChapterAnnotations,
  passage: Passage,
  color: HighlightColor | null,
  context: EditContext,
): ChapterAnnotations {
  if (!color) return filterOverlapping(chapter.highlights, passage).reduce(removeAnnotation, chapter);
  const highlights = listVerseLocations(passage).map((verse) => ({
    ...createAnnotation(verse, context),
    color,
  }));
  return highlights.reduce(insertAnnotation, chapter);
}

export function findNote(chapter: ChapterAnnotations, passage: Passage): Note | undefined {
  return chapter.notes.find(({ ref }) => ref === formatPassageId(passage));
}

export function saveNote(
  chapter: ChapterAnnotations,
  passage: Passage,
  body: string,
  context: EditContext,
): ChapterAnnotations {
  const note = findNote(chapter, passage) ?? createAnnotation(passage, context);
  return insertAnnotation(chapter, { ...note, body, updatedAt: context.timestamp });
}

function createAnnotation(passage: Passage, context: EditContext): z.infer<typeof annotationSchema> {
  return { id: context.createId(), ref: formatPassageId(passage), createdAt: context.timestamp };
}

function getAnnotationKind(annotation: Annotation): AnnotationKind {
  if ('body' in annotation) return 'notes';
  return 'color' in annotation ? 'highlights' : 'bookmarks';
}

/** Replaces an annotation of the same kind on the same verses. */
export function insertAnnotation(chapter: ChapterAnnotations, annotation: Annotation): ChapterAnnotations {
  const kind = getAnnotationKind(annotation);
  return { ...chapter, [kind]: [...chapter[kind].filter(({ ref }) => ref !== annotation.ref), annotation] };
}

export function removeAnnotation(chapter: ChapterAnnotations, annotation: Annotation): ChapterAnnotations {
  const kind = getAnnotationKind(annotation);
  return { ...chapter, [kind]: chapter[kind].filter(({ id }) => id !== annotation.id) };
}

export function getMarksByVerse({
  bookmarks,
  highlights,
  notes,
}: ChapterAnnotations): Map<number, VerseMarks> {
  const marksByVerse = new Map<number, VerseMarks>();
  function addMarks(ref: string, marks: VerseMarks): void {
    for (const verse of listVerseNumbers(parsePassageIdOrThrow(ref))) {
      marksByVerse.set(verse, { ...marksByVerse.get(verse), ...marks });
    }
  }
  bookmarks.forEach(({ ref }) => addMarks(ref, { hasBookmark: true }));
  highlights.forEach(({ ref, color }) => addMarks(ref, { color }));
  notes.forEach(({ ref }) => addMarks(ref, { hasNote: true }));
  return marksByVerse;
}
