import { Image } from 'expo-image';

const SIZE = { width: 88, height: 88 };

export default function AppMark() {
  return <Image source={require('../../../assets/splash.png')} alt="" style={SIZE} />;
}
