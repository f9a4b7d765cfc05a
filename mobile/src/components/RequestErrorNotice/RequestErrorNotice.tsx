import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { describeError } from '../../api/apiError';
import { Notice } from '../Notice';
import { showToast } from '../Toast';

interface RequestErrorNoticeProps {
  error: unknown;
  /** Needed only where no button on the screen repeats the request. */
  onRetry?: () => void;
}

/** Says why a request failed. Renders nothing without an `error`. */
export function RequestErrorNotice({ error, onRetry }: RequestErrorNoticeProps) {
  if (!error) {
    return null;
  }
  const actions = onRetry && [{ label: 'Try again', onPress: onRetry }];
  return <Notice icon={CircleAlert} message={describeError(error)} actions={actions} />;
}

/** Says why a request failed, for an action that has no space for a notice. */
export function showRequestError(error: unknown): void {
  showToast(describeError(error));
}
