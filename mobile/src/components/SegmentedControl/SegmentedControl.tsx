import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  isMuted?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  isMuted,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <Card role="radiogroup" aria-label={label} isMuted={isMuted} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}>
            <Text
              variant="secondaryStrong"
              color={isSelected ? 'accentText' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.4}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.pill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  selectedSegment: { backgroundColor: colors.accentSubtle },
}));
