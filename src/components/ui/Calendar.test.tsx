import {configureStore} from '@reduxjs/toolkit';
import {render, screen, userEvent} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Provider} from 'react-redux';
import {createI18n} from '../../locales/i18n';
import {Calendar} from './Calendar';

const i18n = createI18n('en');
const state = {sync: {businessDate: '2031-03-10'}};
const store = configureStore({reducer: () => state});

const renderCalendar = props =>
  render(
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <Calendar selection={{}} {...props} />
      </I18nextProvider>
    </Provider>,
  );

const pressButton = name => userEvent.press(screen.getByRole('button', {name}));

jest.useFakeTimers();

test('opens on the month of the business date, not of the device clock', () => {
  renderCalendar();

  expect(screen.getByText('March 2031')).toBeOnTheScreen();
});

describe.each([0, -30, 30])(
  'in the next month, when the UTC offset from Intl is wrong by %i minutes',
  errorMinutes => {
    let formatSpy;

    beforeEach(() => {
      const {formatToParts} = Intl.DateTimeFormat.prototype;
      formatSpy = jest
        .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
        .mockImplementation(function (date) {
          return formatToParts.call(this, Number(date) + errorMinutes * 60_000);
        });
    });

    afterEach(() => formatSpy.mockRestore());

    test('reports the pressed date', async () => {
      const onDatePress = jest.fn();
      renderCalendar({onDatePress});
      await pressButton('Next month');

      await userEvent.press(screen.getByText('1'));

      expect(onDatePress.mock.calls).toEqual([['2031-04-01']]);
    });

    test('enables only the dates from minDate to maxDate', async () => {
      renderCalendar({minDate: '2031-04-09', maxDate: '2031-04-11'});
      await pressButton('Next month');

      const days = screen.getAllByRole('button', {disabled: false});

      expect(days.map(day => day.props.accessibilityLabel)).toEqual([
        '9',
        '10',
        '11',
      ]);
    });
  },
);
