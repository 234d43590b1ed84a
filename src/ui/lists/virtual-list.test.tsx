import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { VirtualList } from './virtual-list';

function NameList({ names }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
    </SafeAreaInsetsContext>
  );
}

describe('VirtualList', () => {
  it('ignores the late layout event of a removed row', async () => {
    await render(<NameList names={['First', 'Second']} />);
    const { onLayout } = screen.getByText('Second').parent.props;

    await screen.rerender(<NameList names={['First']} />);

    expect(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 48 } } })).not.toThrow();
  });
});
