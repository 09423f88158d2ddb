import AsyncStorage from '@react-native-async-storage/async-storage';

export async function createBilling() {
  const entitlement = JSON.parse(await AsyncStorage.getItem('entitlement'));
  return { getEntitlement: async () => entitlement };
}
