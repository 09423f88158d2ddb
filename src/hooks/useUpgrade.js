import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';

/** A function that opens Upgrade, saying which feature led there. It works inside a sheet too. */
export default function useUpgrade(feature) {
  const navigation = useContext(NavigationContainerRefContext);
  return () => navigation.navigate('Upgrade', { reason: `${feature} needs Pro.` });
}
