import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, renderHook} from '@testing-library/react-native';
import {useDiscardGuard} from './useDiscardGuard';

const Stack = createNativeStackNavigator();

function renderGuard(hasUnsavedChanges) {
  const navigation = createNavigationContainerRef();
  const Wrapper = ({children}) => (
    <NavigationContainer
      ref={navigation}
      initialState={{routes: [{name: 'List'}, {name: 'Form'}]}}>
      <Stack.Navigator>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
  const {result} = renderHook(() => useDiscardGuard(hasUnsavedChanges), {
    wrapper: Wrapper,
  });
  return {navigation, result};
}

test('leaves a form that has no changes', () => {
  const {navigation} = renderGuard(false);

  act(() => navigation.goBack());

  expect(navigation.getCurrentRoute().name).toBe('List');
});

test('asks before leaving a form that has changes', () => {
  const {navigation, result} = renderGuard(true);

  act(() => navigation.goBack());

  expect(navigation.getCurrentRoute().name).toBe('Form');
  expect(result.current.dialogProps.isVisible).toBe(true);
});

test('leaves when the dialog is confirmed', () => {
  const {navigation, result} = renderGuard(true);
  act(() => navigation.goBack());

  act(() => result.current.dialogProps.onConfirm());

  expect(navigation.getCurrentRoute().name).toBe('List');
});

test('leaves without asking after allowLeaving', () => {
  const {navigation, result} = renderGuard(true);

  result.current.allowLeaving();
  act(() => navigation.goBack());

  expect(navigation.getCurrentRoute().name).toBe('List');
});
