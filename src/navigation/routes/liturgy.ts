import { AgpeyaHourScreen } from '@/screens/liturgy/AgpeyaHourScreen';
import { AgpeyaScreen } from '@/screens/liturgy/AgpeyaScreen';
import { FractionsScreen } from '@/screens/liturgy/FractionsScreen';
import { HolyWeekScreen } from '@/screens/liturgy/HolyWeekScreen';
import { HolyWeekServiceScreen } from '@/screens/liturgy/HolyWeekServiceScreen';
import { LiturgyBookScreen } from '@/screens/liturgy/LiturgyBookScreen';
import { LiturgyServiceScreen } from '@/screens/liturgy/LiturgyServiceScreen';
import { TasbehaDayScreen } from '@/screens/liturgy/TasbehaDayScreen';
import { TasbehaScreen } from '@/screens/liturgy/TasbehaScreen';

export const liturgyRoutes = {
  Agpeya: { screen: AgpeyaScreen, linking: 'agpeya' },
  AgpeyaHour: { screen: AgpeyaHourScreen, linking: 'agpeya/:hourId' },
  LiturgyBook: { screen: LiturgyBookScreen, linking: 'liturgy' },
  LiturgyService: { screen: LiturgyServiceScreen, linking: 'liturgy/:serviceId' },
  Fractions: { screen: FractionsScreen, linking: 'fractions' },
  HolyWeek: { screen: HolyWeekScreen, linking: 'holy-week' },
  HolyWeekService: { screen: HolyWeekServiceScreen, linking: 'holy-week/:serviceId' },
  Tasbeha: { screen: TasbehaScreen, linking: 'tasbeha' },
  TasbehaDay: { screen: TasbehaDayScreen, linking: 'tasbeha/:dayId' },
};
