import { addDaysToIsoDate, getLocalIsoDate } from '@/lib/dates/isoDate';
import { BROADCAST_RECIPIENT, type FeastNewsDocument, type MessageDocument } from '@/lib/inbox/documents';
import type { DocumentEntry } from '../writeDocuments';
import { SEED_ACCOUNTS } from './accounts';
import { getPastTimestamp } from './timestamps';

/** What an editor would publish in the console. */
export function buildEditorialDocuments(): DocumentEntry<MessageDocument | FeastNewsDocument>[] {
  const currentDate = getLocalIsoDate(new Date());
  return Object.entries({
    'messages/seed-welcome': {
      recipientUid: BROADCAST_RECIPIENT,
      title: 'أهلًا بك في منجلية',
      body: 'ابدأ يومك بأصحاح وصلاة قصيرة، واذكر فيها واحدًا ممن طلبوا الصلاة.',
      sentAt: getPastTimestamp(72),
    },
    'messages/seed-quiet-time': {
      recipientUid: BROADCAST_RECIPIENT,
      title: 'خمس دقائق هدوء',
      body: 'قبل أن تنام الليلة، اترك الهاتف جانبًا واشكر الله على ثلاثة أمور حدثت في يومك.',
      sentAt: getPastTimestamp(20),
    },
    'messages/seed-personal': {
      recipientUid: SEED_ACCOUNTS.mina.uid,
      title: 'مبارك العمل الجديد',
      body: 'فرحنا معك يا مينا. ربنا يبارك بدايتك ويعطيك نعمة في عيون من تعمل معهم.',
      sentAt: getPastTimestamp(6),
    },
    'feastNews/seed-vespers': {
      title: 'عشية وتمجيد الليلة',
      body: 'تبدأ صلاة العشية في السادسة مساءً، ويليها التمجيد وكلمة روحية.',
      date: currentDate,
    },
    'feastNews/seed-vigil': {
      title: 'سهرة تسبحة',
      body: 'نجتمع لتسبحة نصف الليل في التاسعة مساءً، وتُختتم السهرة بالقداس الإلهي.',
      date: addDaysToIsoDate(currentDate, 3),
    },
  });
}
