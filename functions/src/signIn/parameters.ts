import { defineSecret, defineString } from 'firebase-functions/params';
import { SIGN_IN_REDIRECT_URI } from '@/lib/account/signInProtocol';

export const SMTP_URL = defineSecret('SMTP_URL');

export const MAIL_FROM_ADDRESS = defineString('MAIL_FROM_ADDRESS', {
  description: 'The e-mail address that sign-in codes are sent from',
});

export const ALLOWED_REDIRECT_URIS = defineString('ALLOWED_REDIRECT_URIS', {
  description: 'The comma-separated URIs that the sign-in page may redirect to',
  default: SIGN_IN_REDIRECT_URI,
});
