import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import { App } from '@/App';
import { getDevAddress } from '../address';
import { createPreviewServices } from './services';

const services = createPreviewServices(getDevAddress(location.hostname, Number(location.port)));

// react-native-web resolves start and end from the `dir` prop, which React Native's types do not have.
const directionProps = { dir: 'rtl' };
document.dir = 'rtl';

registerRootComponent(() => (
  <View {...directionProps} style={{ flex: 1 }}>
    <App services={services} />
  </View>
));
