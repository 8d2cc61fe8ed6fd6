import {render, screen, userEvent} from '@testing-library/react-native';
import {Formik} from 'formik';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createI18n} from '../../locales/i18n';
import {
  Button,
  CodeField,
  ErrorBoundary,
  FormTextField,
  ReasonSheet,
  Stepper,
  Text,
  TextField,
} from '.';

const i18n = createI18n('en');
const insets = {top: 0, right: 0, bottom: 0, left: 0};

const renderWithProviders = element =>
  render(
    <SafeAreaInsetsContext value={insets}>
      <I18nextProvider i18n={i18n}>{element}</I18nextProvider>
    </SafeAreaInsetsContext>,
  );

const pressControl = (role, name) =>
  userEvent.press(screen.getByRole(role, {name}));

jest.useFakeTimers();

test.each([
  ['Meena Stores', 'Poppins-Medium'],
  ['Next: மீனா', 'HindMadurai-Medium'],
])('Text renders "%s" in %s', (content, fontFamily) => {
  renderWithProviders(<Text variant="label">{content}</Text>);

  expect(screen.getByText(content)).toHaveStyle({fontFamily});
});

test('TextField uses the Tamil font for a Tamil value', () => {
  renderWithProviders(<TextField label="Name" value="மீனா" />);

  expect(screen.getByLabelText('Name')).toHaveStyle({
    fontFamily: 'HindMadurai-Regular',
  });
});

test.each([{isLoading: true}, {disabledReason: 'Open the day first'}])(
  'Button with %j ignores a press',
  async props => {
    const onPress = jest.fn();
    renderWithProviders(<Button label="Save" onPress={onPress} {...props} />);

    await pressControl('button', 'Save');

    expect(onPress).not.toHaveBeenCalled();
  },
);

test('CodeField keeps only the digits of a pasted code', async () => {
  const onChangeText = jest.fn();
  renderWithProviders(
    <CodeField label="Code" value="" onChangeText={onChangeText} />,
  );

  await userEvent.paste(screen.getByLabelText('Code'), 'Code: 482 713');

  expect(onChangeText).toHaveBeenCalledWith('482713');
});

test('Stepper clamps a typed value to max', async () => {
  const onChange = jest.fn();
  renderWithProviders(
    <Stepper label="Notes" value={0} max={99} onChange={onChange} />,
  );

  await userEvent.paste(screen.getByLabelText('Notes'), '250');

  expect(onChange).toHaveBeenCalledWith(99);
});

test.each([
  ['common.reasonRequired', 'Choose a reason'],
  ['Limit: ₹500.00', 'Limit: ₹500.00'],
])('FormTextField shows the error "%s" as "%s"', (error, expected) => {
  renderWithProviders(
    <Formik
      initialValues={{note: ''}}
      initialErrors={{note: error}}
      initialTouched={{note: true}}>
      <FormTextField name="note" label="Note" />
    </Formik>,
  );

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

describe('ReasonSheet', () => {
  let onConfirm;

  beforeEach(() => {
    onConfirm = jest.fn();
    renderWithProviders(
      <ReasonSheet
        isVisible
        title="Void entry"
        reasons={['Wrong amount']}
        confirmLabel="Void"
        onConfirm={onConfirm}
      />,
    );
  });

  test('confirms with the chosen preset', async () => {
    await pressControl('radio', 'Wrong amount');
    await pressControl('button', 'Void');

    expect(onConfirm).toHaveBeenCalledWith('Wrong amount');
  });

  test('refuses another reason without a note', async () => {
    await pressControl('radio', 'Other reason');
    await pressControl('button', 'Void');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Write the reason in a few words',
    );
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

test('ErrorBoundary renders its children again after Restart', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  const Child = () => {
    if (isBroken) {
      throw new Error('Render failed.');
    }
    return <Text>Route</Text>;
  };
  renderWithProviders(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();

  isBroken = false;
  await pressControl('button', 'Restart');

  expect(screen.getByText('Route')).toBeOnTheScreen();
});
