import Check from 'lucide-react-native/icons/check';
import { type RefObject, useEffect, useState } from 'react';
import { type ScrollView, View } from 'react-native';

import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { formatDaySubtitle, formatDayTitle, listNumberedDays } from '../../domain/dayDescriptions';
import { formatCount, joinMetadata } from '../../domain/formatting';
import type { TripDocument } from '../../domain/tripDocument';
import { useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles, radii } from '../../theme';

interface ScopePickerProps {
  document: TripDocument;
  /** `null` for the whole trip. */
  dayId: string | null;
  /** The enclosing view, which scrolls to the day that is selected on mount. */
  scrollRef: RefObject<ScrollView | null>;
  onChange: (dayId: string | null) => void;
}

/** Chooses between the whole trip and one of its days. */
export function ScopePicker({ document, dayId, scrollRef, onChange }: ScopePickerProps) {
  const { formatter } = useRuntime();
  const [initialDayId] = useState(dayId);
  const [initialRowY, setInitialRowY] = useState(0);
  const days = listNumberedDays(document.days);

  // `initialRowY` is relative to the day list, so the row appears where the first day would.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: initialRowY, animated: false });
  }, [scrollRef, initialRowY]);

  return (
    <>
      <RowGroup isMuted>
        <RadioRow
          title="Whole trip"
          subtitle={joinMetadata(
            formatCount(days.length, 'day'),
            formatCount(document.blocks.length, 'block'),
          )}
          isSelected={dayId === null}
          onPress={() => onChange(null)}
        />
      </RowGroup>
      {days.length > 0 && (
        <Field label="Or one day">
          <RowGroup isMuted>
            {days.map(day => (
              <View
                key={day.id}
                onLayout={
                  day.id === initialDayId
                    ? event => setInitialRowY(event.nativeEvent.layout.y)
                    : undefined
                }>
                <RadioRow
                  title={formatDayTitle(day)}
                  subtitle={formatDaySubtitle(day, formatter)}
                  isSelected={day.id === dayId}
                  onPress={() => onChange(day.id)}
                />
              </View>
            ))}
          </RowGroup>
        </Field>
      )}
    </>
  );
}

interface RadioRowProps {
  title: string;
  subtitle: string;
  isSelected: boolean;
  onPress: () => void;
}

function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
      {isSelected && <Icon icon={Check} color="onAccent" size={14} />}
    </View>
  );
  return <Row role="radio" aria-checked={isSelected} trailing={indicator} {...rowProps} />;
}

const useStyles = createThemedStyles(colors => ({
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.iconMuted,
    borderRadius: radii.pill,
  },
  selectedIndicator: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
