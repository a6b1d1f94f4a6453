import type { LucideIcon } from 'lucide-react-native';
import Amphora from 'lucide-react-native/icons/amphora';
import Banknote from 'lucide-react-native/icons/banknote';
import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Beer from 'lucide-react-native/icons/beer';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bike from 'lucide-react-native/icons/bike';
import Bus from 'lucide-react-native/icons/bus';
import CableCar from 'lucide-react-native/icons/cable-car';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Car from 'lucide-react-native/icons/car';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Carrot from 'lucide-react-native/icons/carrot';
import Church from 'lucide-react-native/icons/church';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import Droplets from 'lucide-react-native/icons/droplets';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Fuel from 'lucide-react-native/icons/fuel';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Grape from 'lucide-react-native/icons/grape';
import Guitar from 'lucide-react-native/icons/guitar';
import Ham from 'lucide-react-native/icons/ham';
import House from 'lucide-react-native/icons/house';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Martini from 'lucide-react-native/icons/martini';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Milk from 'lucide-react-native/icons/milk';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Pill from 'lucide-react-native/icons/pill';
import Pizza from 'lucide-react-native/icons/pizza';
import Plane from 'lucide-react-native/icons/plane';
import Salad from 'lucide-react-native/icons/salad';
import Shield from 'lucide-react-native/icons/shield';
import Ship from 'lucide-react-native/icons/ship';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Signpost from 'lucide-react-native/icons/signpost';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Soup from 'lucide-react-native/icons/soup';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import TrainFront from 'lucide-react-native/icons/train-front';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import Trees from 'lucide-react-native/icons/trees';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Utensils from 'lucide-react-native/icons/utensils';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import type { Scenario } from '../../domain/models';

const TONES = ['primary', 'success', 'warning', 'danger', 'violet'] as const;

interface ScenarioTraits {
  icon: LucideIcon;
  tone: (typeof TONES)[number];
}

const ICONS: Record<string, LucideIcon> = {
  amphora: Amphora,
  banknote: Banknote,
  bath: Bath,
  'bed-double': BedDouble,
  beer: Beer,
  'bell-ring': BellRing,
  bike: Bike,
  bus: Bus,
  'cable-car': CableCar,
  'cake-slice': CakeSlice,
  car: Car,
  'car-taxi-front': CarTaxiFront,
  carrot: Carrot,
  church: Church,
  clock: Clock,
  coffee: Coffee,
  cookie: Cookie,
  croissant: Croissant,
  droplets: Droplets,
  'ferris-wheel': FerrisWheel,
  fish: Fish,
  flame: Flame,
  fuel: Fuel,
  'glass-water': GlassWater,
  grape: Grape,
  guitar: Guitar,
  ham: Ham,
  house: House,
  'ice-cream-cone': IceCreamCone,
  info: Info,
  landmark: Landmark,
  martini: Martini,
  'message-circle': MessageCircle,
  'messages-square': MessagesSquare,
  milk: Milk,
  'mountain-snow': MountainSnow,
  pill: Pill,
  pizza: Pizza,
  plane: Plane,
  salad: Salad,
  shield: Shield,
  ship: Ship,
  shirt: Shirt,
  'shopping-bag': ShoppingBag,
  'shopping-basket': ShoppingBasket,
  signpost: Signpost,
  siren: Siren,
  smartphone: Smartphone,
  soup: Soup,
  stethoscope: Stethoscope,
  store: Store,
  'train-front': TrainFront,
  'tree-deciduous': TreeDeciduous,
  trees: Trees,
  umbrella: Umbrella,
  utensils: Utensils,
  'waves-ladder': WavesLadder,
  'wheat-off': WheatOff,
};

/** A newer pack can name an icon or a tone that this release lacks. */
export function getScenarioTraits({
  iconName = '',
  tone,
}: Pick<Scenario, 'iconName' | 'tone'>): ScenarioTraits {
  return { icon: ICONS[iconName] ?? MapPin, tone: TONES.find(name => name === tone) ?? 'primary' };
}
