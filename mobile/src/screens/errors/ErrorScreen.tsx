import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps) {
  return (
    <Screen>
      <EmptyState icon={TriangleAlert} tone="warning" title={title} message={message}>
        <Button label="Try again" icon={RotateCw} size="large" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
