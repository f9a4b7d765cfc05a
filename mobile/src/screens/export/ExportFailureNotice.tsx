import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Notice } from '../../components/Notice';

export interface ExportFailure {
  message: string;
  onRetry: () => void;
}

export function ExportFailureNotice({ message, onRetry }: ExportFailure) {
  const actions = [{ label: 'Try again', onPress: onRetry }];
  return <Notice icon={CircleAlert} tone="danger" message={message} actions={actions} />;
}
