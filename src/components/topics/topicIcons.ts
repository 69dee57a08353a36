import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Apple from 'lucide-react-native/icons/apple';
import Award from 'lucide-react-native/icons/award';
import Baby from 'lucide-react-native/icons/baby';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bird from 'lucide-react-native/icons/bird';
import BookHeart from 'lucide-react-native/icons/book-heart';
import BookOpen from 'lucide-react-native/icons/book-open';
import Castle from 'lucide-react-native/icons/castle';
import Church from 'lucide-react-native/icons/church';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Clover from 'lucide-react-native/icons/clover';
import Coins from 'lucide-react-native/icons/coins';
import Compass from 'lucide-react-native/icons/compass';
import Cross from 'lucide-react-native/icons/cross';
import Crown from 'lucide-react-native/icons/crown';
import Droplets from 'lucide-react-native/icons/droplets';
import Ear from 'lucide-react-native/icons/ear';
import Earth from 'lucide-react-native/icons/earth';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Feather from 'lucide-react-native/icons/feather';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Gavel from 'lucide-react-native/icons/gavel';
import Gem from 'lucide-react-native/icons/gem';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Grape from 'lucide-react-native/icons/grape';
import Hammer from 'lucide-react-native/icons/hammer';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPlus from 'lucide-react-native/icons/heart-plus';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lamp from 'lucide-react-native/icons/lamp';
import Leaf from 'lucide-react-native/icons/leaf';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import Rainbow from 'lucide-react-native/icons/rainbow';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import ShipWheel from 'lucide-react-native/icons/ship-wheel';
import Smile from 'lucide-react-native/icons/smile';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Swords from 'lucide-react-native/icons/swords';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import UsersRound from 'lucide-react-native/icons/users-round';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import Wheat from 'lucide-react-native/icons/wheat';
import Wind from 'lucide-react-native/icons/wind';
import Wine from 'lucide-react-native/icons/wine';
import Zap from 'lucide-react-native/icons/zap';

const ICONS_BY_TOPIC_ID: Record<string, LucideIcon> = {
  comfort: HandHeart,
  fear: Lamp,
  anxiety: CloudSun,
  sickness: HeartPulse,
  grief: CloudRain,
  bereavement: Sunset,
  loneliness: UserRound,
  despair: LifeBuoy,
  tribulation: CloudLightning,
  temptation: Apple,
  persecution: Crown,
  weakness: Mountain,
  doubt: CircleQuestionMark,
  guidance: Compass,
  protection: Shield,
  travel: Route,
  love: Heart,
  faith: Sprout,
  hope: Anchor,
  joy: Sun,
  peace: Leaf,
  patience: Hourglass,
  humility: Wheat,
  meekness: Feather,
  forgiveness: Handshake,
  mercy: HeartHandshake,
  purity: Flower2,
  honesty: BadgeCheck,
  wisdom: Lightbulb,
  obedience: Ear,
  contentment: Smile,
  'self-control': ShipWheel,
  courage: Flag,
  enemies: HeartPlus,
  prayer: HandHelping,
  fasting: UtensilsCrossed,
  repentance: Undo2,
  almsgiving: HandCoins,
  thanksgiving: Grape,
  praise: Music,
  scripture: BookOpen,
  trust: TreeDeciduous,
  holiness: Sparkles,
  struggle: Swords,
  watchfulness: Eye,
  service: UsersRound,
  witness: Megaphone,
  'gods-love': BookHeart,
  'gods-mercy': Rainbow,
  providence: Bird,
  creation: Earth,
  trinity: Clover,
  incarnation: Star,
  cross: Cross,
  resurrection: Sunrise,
  'holy-spirit': Flame,
  grace: Gift,
  'second-coming': Cloud,
  'eternal-life': InfinityIcon,
  angels: Wind,
  church: Church,
  baptism: Droplets,
  eucharist: Wine,
  confession: KeyRound,
  priesthood: ScrollText,
  'virgin-mary': Flower,
  saints: Award,
  marriage: Gem,
  parenting: Baby,
  parents: HouseHeart,
  friendship: Users,
  youth: Footprints,
  'old-age': TreePalm,
  work: Hammer,
  success: GraduationCap,
  money: Coins,
  justice: Scale,
  anger: Zap,
  pride: Castle,
  envy: EyeOff,
  speech: MessageCircle,
  judging: Gavel,
};

/** A topic that a newer pack adds gets the default icon. */
export function getTopicIcon(topicId: string): LucideIcon {
  return ICONS_BY_TOPIC_ID[topicId] ?? BookOpen;
}
