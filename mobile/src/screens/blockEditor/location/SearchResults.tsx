import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import TrainFront from 'lucide-react-native/icons/train-front';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Trees from 'lucide-react-native/icons/trees';
import { ActivityIndicator } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import type { AsyncResult } from '../../../hooks/useAsyncResult';
import { useTheme } from '../../../theme';
import type { EmptySearchCause, SearchOutcome, SearchResult } from './searchLocations';

const KIND_ICONS: Record<SearchResult['kind'], LucideIcon> = {
  point: MapPin,
  country: Flag,
  region: MapIcon,
  city: Building,
  neighborhood: House,
  airport: Plane,
  station: TrainFront,
  landmark: Star,
  museum: Landmark,
  market: Store,
  park: Trees,
  beach: TreePalm,
};

const EMPTY_MESSAGES: Record<EmptySearchCause, string> = {
  noMatch:
    'No places found. For a hotel, a restaurant or an address, paste its link or coordinates from your maps app.',
  shortLink:
    'A short link holds no location. Open it in your browser, then paste the full link or the coordinates.',
  linkWithoutPoint: 'This link holds no location. Copy the coordinates from your maps app instead.',
  invalidCoordinates:
    'Write coordinates like 38.6916, -9.2160: latitude from -90 to 90, then longitude from -180 to 180.',
};

interface SearchResultsProps {
  search: AsyncResult<SearchOutcome | null>;
  onChoose: (result: SearchResult) => void;
}

export function SearchResults({ search, onChoose }: SearchResultsProps) {
  const { colors } = useTheme();
  if (search.status === 'rejected') {
    return (
      <Notice
        icon={SearchX}
        message="Search isn't working right now. You can still set the point yourself and type a name."
      />
    );
  }
  if (!search.value) {
    return <ActivityIndicator aria-label="Searching" color={colors.accent} />;
  }
  const { results, emptyCause } = search.value;
  if (emptyCause) {
    return <Notice icon={SearchX} tone="neutral" message={EMPTY_MESSAGES[emptyCause]} />;
  }
  return (
    <RowGroup isMuted>
      {results.map((result, index) => (
        <Row
          key={index}
          title={result.name ?? 'Use these coordinates'}
          subtitle={result.detail}
          leading={<IconTile icon={KIND_ICONS[result.kind]} />}
          trailing={null}
          onPress={() => onChoose(result)}
        />
      ))}
    </RowGroup>
  );
}
