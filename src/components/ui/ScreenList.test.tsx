import '@shopify/flash-list/jestSetup';
import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ScreenList} from './ScreenList';

const renderName = ({item}) => <Text>{item}</Text>;

jest.useFakeTimers();

// FlashList throws here without its patch in patches/.
test('the late layout event of a removed row is ignored', () => {
  render(<ScreenList data={['Meena', 'Raja']} renderItem={renderName} />);
  const {onLayout} = screen.root.find(
    ({props}) => props.index === 1 && props.onLayout,
  ).props;

  screen.rerender(<ScreenList data={['Meena']} renderItem={renderName} />);

  expect(() =>
    onLayout({nativeEvent: {layout: {width: 360, height: 60}}}),
  ).not.toThrow();
});
