import type { DocumentSummary } from './servicePacks';

export type HolyWeekDay = {
  id: string;
  title: string;
  easterOffset: number;
  /** The eve, which is prayed on the evening before, and then the daytime. */
  periods: { title: string; services: DocumentSummary[] }[];
};

export type HolyWeekIndex = { days: HolyWeekDay[]; litany: DocumentSummary };

/** Returns the service that is prayed after `serviceId`, with a title that names its day. */
export function findNextService({ days }: HolyWeekIndex, serviceId: string): DocumentSummary | undefined {
  const services = days
    .flatMap(({ periods }) => periods)
    .flatMap((period) =>
      period.services.map(({ id, title }) => ({ id, title: formatServiceTitle(period.title, title) })),
    );
  const index = services.findIndex(({ id }) => id === serviceId);
  return index < 0 ? undefined : services[index + 1];
}

/** «ليلة الاثنين: الساعة الثالثة» */
export function formatServiceTitle(periodTitle: string, serviceTitle: string): string {
  return `${periodTitle}: ${serviceTitle}`;
}
