import { MenuView } from '@expo/ui/community/menu';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeMenu } from './native-menu';

jest.mock('@expo/ui/community/menu', () => ({ MenuView: jest.fn(() => null) }));

async function renderMenuProps(sections) {
  await render(<NativeMenu label="Actions" sections={sections} />);
  if (Platform.OS === 'android') {
    await userEvent.press(screen.getByLabelText('Actions'));
  }
  return MenuView.mock.lastCall[0];
}

describe('NativeMenu', () => {
  it('runs the selected action of a submenu', async () => {
    const onSelect = jest.fn();
    const submenu = { title: 'View', sections: [[{ title: 'Clean' }, { title: 'Compact', onSelect }]] };
    const { actions, onPressAction } = await renderMenuProps([[submenu]]);
    const [submenuSection] = actions[0].subactions[0].subactions;

    onPressAction({ nativeEvent: { event: submenuSection.subactions[1].id } });

    expect(onSelect).toHaveBeenCalledTimes(1);
  });

  it('omits an empty section', async () => {
    const { actions } = await renderMenuProps([[], [{ title: 'Compact', isChecked: true }]]);

    expect(actions).toMatchObject([{ displayInline: true, subactions: [{ title: 'Compact', state: 'on' }] }]);
  });
});
