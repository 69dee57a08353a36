import { findBooksByName } from '@/lib/bible/bookLookup';
import { getBookName, PSALMS_BOOK } from '@/lib/bible/books';

/** The words that name the service, which the screen's title already does. */
const SERVICE_WORDS =
  / (?:(?:تُقال |يُقال )?(?:في|من|بعد|على|يوم) )?(?:الساعة|باكر|عشية|ليلة|تسبحة أحد|سبت|ل?قداس|(?:ال)?لقان).*/;
const PROCESSION_WORDS = / ب?دورة الشعانين والصليب(?= )/;
const CANTICLE_PREFIX = /^تسابيح ليلة[^:]*: /;

/**
 * Shortens a page title of the form `kind service: book chapter: verses: opening words`
 * to `kind (book): opening words`. The verse numbers are left out because the titles often mistype them.
 */
export function shortenPageTitle(title: string): string {
  const [firstPart, ...otherParts] = title.split(' | ')[0].replace(CANTICLE_PREFIX, '').split(': ');
  const kind = firstPart.replace(PROCESSION_WORDS.test(firstPart) ? PROCESSION_WORDS : SERVICE_WORDS, '');
  const bookName = CANTICLE_PREFIX.test(title) ? undefined : otherParts.map(findBookName).find(Boolean);
  const descriptions = otherParts.filter((part) => !/\d/.test(part));
  return [bookName ? `${kind} (${bookName})` : kind, ...descriptions.slice(0, 1)].join(': ');
}

function findBookName(reference: string): string | undefined {
  const abbreviation = /^(\d? ?\p{L}+) \d/u.exec(reference)?.[1];
  const books = abbreviation ? findBooksByName(abbreviation) : [];
  return books.length === 1 && books[0] !== PSALMS_BOOK ? getBookName(books[0]) : undefined;
}
