import { Sheet } from '../../components/Sheet';
import { setTripDetails } from '../../domain/edits/tripEdits';
import { useTripDocument } from '../../hooks/useTripDocument';
import { useTripEditor } from '../../hooks/useTripEditor';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { CoverPicker } from './CoverPicker';

export function ChangeCoverScreen({ route }: ScreenProps<'ChangeCover'>) {
  const { tripId } = route.params;
  const navigation = useAppNavigation();
  const selectedEmoji = useTripDocument(tripId)?.trip.coverEmoji ?? null;
  const editTrip = useTripEditor(tripId);

  function selectCover(coverEmoji: string): void {
    // The sheet still takes taps while it slides away.
    if (navigation.isFocused()) {
      editTrip(setTripDetails({ coverEmoji }));
      navigation.goBack();
    }
  }

  return (
    <Sheet title="Change cover" height="content" closeButtonEdge="trailing">
      <CoverPicker selectedEmoji={selectedEmoji} onSelect={selectCover} />
    </Sheet>
  );
}
