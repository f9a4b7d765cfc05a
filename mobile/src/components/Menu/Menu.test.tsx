import { screen } from '@testing-library/react-native';
import Pencil from 'lucide-react-native/icons/pencil';

import { pressButton, renderComponent } from '../../../test/render';
import { Button } from '../Button';
import { useMenu } from './MenuProvider';

function MenuButton({ onEdit }) {
  const showMenu = useMenu();
  const sections = [[{ label: 'Edit', icon: Pencil, onPress: onEdit }]];
  return (
    <Button label="Open" onPress={() => showMenu({ icon: Pencil, title: 'Note', sections })} />
  );
}

describe('Menu', () => {
  it('runs the selected action', async () => {
    const onEdit = jest.fn();
    await renderComponent(<MenuButton onEdit={onEdit} />);

    await pressButton('Open');
    await pressButton('Edit');

    expect(onEdit).toHaveBeenCalledTimes(1);
  });

  it('hides the screen behind it from screen readers', async () => {
    await renderComponent(<MenuButton onEdit={jest.fn()} />);

    await pressButton('Open');

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });
});
