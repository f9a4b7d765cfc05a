import { Text } from '../Text';

/** A top-level title, which ends in a green full stop. */
export function Title({ children }: { children: string }) {
  return (
    <Text role="heading" aria-label={children} variant="title">
      {children}
      <Text variant="title" color="accent">
        .
      </Text>
    </Text>
  );
}
