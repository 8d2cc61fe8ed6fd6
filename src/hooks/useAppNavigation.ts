import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {AppParamList} from '../navigation/types';

export const useAppNavigation = (): NativeStackNavigationProp<AppParamList> =>
  useNavigation<NativeStackNavigationProp<AppParamList>>();
