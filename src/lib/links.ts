export const APP_LINK_PREFIX = 'mangaleya://';
