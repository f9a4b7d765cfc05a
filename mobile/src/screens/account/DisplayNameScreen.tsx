import { FormSheet } from '../../components/FormSheet';
import { Text } from '../../components/Text';
import { DisplayNameField, useDisplayNameForm } from './displayNameForm';

export function DisplayNameScreen() {
  const nameForm = useDisplayNameForm();
  return (
    <FormSheet title="Your name" isSaving={nameForm.isSaving} onSave={nameForm.submitForm}>
      <DisplayNameField nameForm={nameForm} />
      <Text variant="secondary" color="textSecondary">
        Members of your shared trips see this name, never your email address.
      </Text>
    </FormSheet>
  );
}
