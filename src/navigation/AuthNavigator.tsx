import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FC} from 'react';
import {ChooseBusinessScreen} from '../screens/Auth/ChooseBusinessScreen';
import {CodeScreen} from '../screens/Auth/CodeScreen';
import {CreateBusinessScreen} from '../screens/Auth/CreateBusinessScreen';
import {LanguageScreen} from '../screens/Auth/LanguageScreen';
import {PhoneScreen} from '../screens/Auth/PhoneScreen';
import {PrivacyScreen} from '../screens/Settings/PrivacyScreen';
import {SCREEN_OPTIONS} from './stack';
import type {AuthParamList} from './types';

const Stack = createNativeStackNavigator<AuthParamList>();

export const AuthNavigator: FC<{hasLanguage: boolean}> = ({hasLanguage}) => (
  <Stack.Navigator
    initialRouteName={hasLanguage ? 'Phone' : 'Language'}
    screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="Language" component={LanguageScreen} />
    <Stack.Screen name="Phone" component={PhoneScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
    <Stack.Screen name="ChooseBusiness" component={ChooseBusinessScreen} />
    <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
  </Stack.Navigator>
);
