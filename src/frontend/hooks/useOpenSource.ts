import {useNavigation} from '@react-navigation/native';

/** Opens a provider's page inside the app. */
export function useOpenSource(): (url: string) => void {
  const navigation = useNavigation();
  return url => navigation.navigate('Source', {url});
}
