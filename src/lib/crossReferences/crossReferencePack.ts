/** The passage ids that each verse of a book refers to, best voted first, as `[chapter - 1][verse - 1]`. */
export type CrossReferenceFile = string[][][];

export function getCrossReferenceFileName(book: number): string {
  return `book_${book}`;
}
