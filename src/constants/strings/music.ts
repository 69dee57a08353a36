export const musicStrings = {
  title: 'موسيقى روحية',
  noTracks: 'لم تُنشر تسجيلات بعد',
  noTracksHint: 'ستجد هنا الألحان والترانيم المسجّلة متى نُشرت.',
  offlineHint: 'تُسمع هذه التسجيلات عبر الإنترنت. تأكد من اتصالك ثم أعد المحاولة.',
  formatAlbumAndDuration: (album: string, duration: string): string => `${album} (${duration})`,
};
