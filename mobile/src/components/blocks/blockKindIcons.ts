import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Image from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Type from 'lucide-react-native/icons/type';

import type { BlockKind } from '../../domain/payloads';

export const BLOCK_KIND_ICONS: Record<BlockKind, LucideIcon> = {
  text: Type,
  checklist: ListChecks,
  location: MapPin,
  link: Link,
  time: Clock,
  phone: Phone,
  image: Image,
};
