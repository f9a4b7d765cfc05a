import UserRound from 'lucide-react-native/icons/user-round';

import { Button } from '../../components/Button';
import { DisplayNameField, useDisplayNameForm } from '../account/displayNameForm';
import { StepHeader } from './StepHeader';

export function NameStep() {
  const nameForm = useDisplayNameForm();
  return (
    <>
      <StepHeader icon={UserRound} title="Add your name">
        The people you plan with see this name, never your email address.
      </StepHeader>
      <DisplayNameField nameForm={nameForm} />
      <Button
        label="Continue"
        size="large"
        isBusy={nameForm.isSaving}
        onPress={nameForm.submitForm}
      />
    </>
  );
}
