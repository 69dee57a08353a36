import type { DocumentSummary } from './servicePacks';

/** In the order in which they are prayed. A day's eve is the evening before it. */
export const PERIODS = ['eve', 'daytime'] as const;

export type Period = (typeof PERIODS)[number];

type HolyWeekDay = {
  id: string;
  title: string;
  easterOffset: number;
  periods: { id: Period; title: string; services: DocumentSummary[] }[];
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
