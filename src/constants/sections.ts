import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import BookText from 'lucide-react-native/icons/book-text';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Church from 'lucide-react-native/icons/church';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import Headphones from 'lucide-react-native/icons/headphones';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Library from 'lucide-react-native/icons/library';
import Mail from 'lucide-react-native/icons/mail';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import Puzzle from 'lucide-react-native/icons/puzzle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Type from 'lucide-react-native/icons/type';
import Users from 'lucide-react-native/icons/users';
import type { sectionStrings } from './strings/home';

/** The name of a route that opens without parameters. */
export type SectionName = keyof typeof sectionStrings & keyof ReactNavigation.RootParamList;

export const SECTION_ICONS: Record<SectionName, LucideIcon> = {
  Plan: CalendarCheck,
  Topics: Heart,
  Dictionary: BookText,
  People: Users,
  Places: MapPinned,
  AudioBible: Headphones,
  Annotations: Bookmark,
  BibleSearch: Search,
  Agpeya: Clock,
  Readings: BookOpenText,
  LiturgyBook: Church,
  Synaxarium: Crown,
  Tasbeha: Moon,
  HolyWeek: Flame,
  Calendar: CalendarDays,
  Occasions: Sparkles,
  Hymns: MicVocal,
  Library: Library,
  Reminders: AlarmClock,
  Games: Puzzle,
  Music: Music,
  Circles: HeartHandshake,
  Inbox: Mail,
  Widgets: LayoutDashboard,
  Settings: Settings,
  Account: CircleUser,
  Appearance: Type,
  NotificationSettings: Bell,
  Backup: CloudUpload,
  ContentSync: RefreshCw,
  Privacy: ShieldCheck,
  About: Info,
};

export const STUDY_SECTIONS: SectionName[] = [
  'Plan',
  'Topics',
  'Dictionary',
  'People',
  'Places',
  'AudioBible',
  'Annotations',
  'BibleSearch',
];

export const CHURCH_SECTIONS: SectionName[] = [
  'Agpeya',
  'Readings',
  'LiturgyBook',
  'Synaxarium',
  'Tasbeha',
  'HolyWeek',
  'Calendar',
  'Occasions',
  'Hymns',
  'Library',
];

export const DAILY_SECTIONS: SectionName[] = ['Reminders', 'Games', 'Music', 'Circles'];
