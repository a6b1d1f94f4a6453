import type { LucideIcon } from 'lucide-react-native';
import Amphora from 'lucide-react-native/icons/amphora';
import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Beer from 'lucide-react-native/icons/beer';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bike from 'lucide-react-native/icons/bike';
import Bus from 'lucide-react-native/icons/bus';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Carrot from 'lucide-react-native/icons/carrot';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import Droplets from 'lucide-react-native/icons/droplets';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Grape from 'lucide-react-native/icons/grape';
import Guitar from 'lucide-react-native/icons/guitar';
import Ham from 'lucide-react-native/icons/ham';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Martini from 'lucide-react-native/icons/martini';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Milk from 'lucide-react-native/icons/milk';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Pill from 'lucide-react-native/icons/pill';
import Pizza from 'lucide-react-native/icons/pizza';
import Plane from 'lucide-react-native/icons/plane';
import Salad from 'lucide-react-native/icons/salad';
import Ship from 'lucide-react-native/icons/ship';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Siren from 'lucide-react-native/icons/siren';
import Soup from 'lucide-react-native/icons/soup';
import Store from 'lucide-react-native/icons/store';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Utensils from 'lucide-react-native/icons/utensils';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import type { ToneName } from '../../theme/tokens';

export interface ScenarioTraits {
  icon: LucideIcon;
  tone: ToneName;
  /** The phrase list leads with the user's dietary needs. */
  servesFood?: boolean;
}

const TRAITS_BY_KEY: Record<string, ScenarioTraits> = {
  cafe: { icon: Coffee, tone: 'warning', servesFood: true },
  restaurant: { icon: Utensils, tone: 'danger', servesFood: true },
  bakery: { icon: Croissant, tone: 'warning', servesFood: true },
  bar: { icon: Martini, tone: 'danger', servesFood: true },
  hotel: { icon: BedDouble, tone: 'violet' },
  train_station: { icon: TrainFront, tone: 'primary' },
  metro_bus: { icon: Bus, tone: 'primary' },
  airport: { icon: Plane, tone: 'primary' },
  museum: { icon: Landmark, tone: 'violet' },
  pharmacy: { icon: Pill, tone: 'success' },
  supermarket: { icon: ShoppingBasket, tone: 'success', servesFood: true },
  taxi: { icon: CarTaxiFront, tone: 'primary' },
  ramen_counter: { icon: Soup, tone: 'warning', servesFood: true },
  sushi_bar: { icon: Fish, tone: 'danger', servesFood: true },
  izakaya: { icon: Flame, tone: 'warning', servesFood: true },
  convenience_store: { icon: Store, tone: 'success', servesFood: true },
  onsen: { icon: Bath, tone: 'primary' },
  shrine_temple: { icon: BellRing, tone: 'violet' },
  gelateria: { icon: IceCreamCone, tone: 'violet', servesFood: true },
  pasticceria: { icon: CakeSlice, tone: 'warning', servesFood: true },
  pizzeria: { icon: Pizza, tone: 'danger', servesFood: true },
  tapas_bar: { icon: Ham, tone: 'danger', servesFood: true },
  beer_garden: { icon: Trees, tone: 'success', servesFood: true },
  thermal_spa: { icon: WavesLadder, tone: 'primary' },
  pastelaria: { icon: Cookie, tone: 'warning', servesFood: true },
  fado_house: { icon: Guitar, tone: 'violet', servesFood: true },
  bike_rental: { icon: Bike, tone: 'success' },
  brown_cafe: { icon: Beer, tone: 'warning', servesFood: true },
  hamam: { icon: Droplets, tone: 'primary' },
  bazaar: { icon: ShoppingBag, tone: 'warning', servesFood: true },
  meyhane: { icon: GlassWater, tone: 'danger', servesFood: true },
  taverna: { icon: Salad, tone: 'danger', servesFood: true },
  ferry: { icon: Ship, tone: 'primary' },
  archaeological_site: { icon: Amphora, tone: 'violet' },
  beer_hall: { icon: Beer, tone: 'warning', servesFood: true },
  spa: { icon: Droplets, tone: 'primary' },
  market: { icon: Carrot, tone: 'success', servesFood: true },
  fromagerie: { icon: Milk, tone: 'warning', servesFood: true },
  winery: { icon: Grape, tone: 'violet', servesFood: true },
  beach: { icon: Umbrella, tone: 'warning' },
  ski_resort: { icon: MountainSnow, tone: 'primary' },
  basics: { icon: MessageCircle, tone: 'primary' },
  numbers_time: { icon: Clock, tone: 'violet' },
  emergency: { icon: Siren, tone: 'danger' },
  allergies_diet: { icon: WheatOff, tone: 'success', servesFood: true },
};

/** A newer pack can bring a scenario that this release has no artwork for. */
const DEFAULT_TRAITS: ScenarioTraits = { icon: MapPin, tone: 'primary' };

export function getScenarioTraits(scenarioKey: string): ScenarioTraits {
  return TRAITS_BY_KEY[scenarioKey] ?? DEFAULT_TRAITS;
}
