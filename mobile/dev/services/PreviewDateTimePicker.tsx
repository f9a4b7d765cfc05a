import type { DateTimePickerProps } from '../../src/services/dateTimePicker';
import { fonts, radii, useTheme } from '../../src/theme';

export function PreviewDateTimePicker({
  mode,
  accessibilityLabel,
  value,
  minimumDate = '1900-01-01',
  onChange,
}: DateTimePickerProps) {
  const { colors, scheme } = useTheme();
  return (
    <input
      key={accessibilityLabel}
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={value}
      required
      // The limits also reject the partial years that typing passes through.
      {...(mode === 'date' && { min: minimumDate, max: '9999-12-31' })}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        padding: 14,
        border: 'none',
        borderRadius: radii.input,
        background: colors.accentSubtle,
        color: colors.accentText,
        colorScheme: scheme,
        font: `18px ${fonts.monoMedium}`,
      }}
    />
  );
}
