import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextBox, type TextBoxProps } from '../TextBox';

interface SearchBoxProps extends TextBoxProps {
  value: string;
  onClear: () => void;
}

export function SearchBox({ onClear, boxStyle, ...props }: SearchBoxProps) {
  return (
    <TextBox
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textSecondary" size={18} />}
      trailing={
        props.value !== '' && (
          <IconButton icon={CircleX} label="Clear search" tone="plain" onPress={onClear} />
        )
      }
      boxStyle={[styles.box, boxStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: spacing.lg, paddingRight: spacing.xs, borderRadius: radii.pill },
});
