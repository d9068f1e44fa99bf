import AsyncStorage from '@react-native-async-storage/async-storage';
import { view } from './storybook.requires';

export default view.getStorybookUI({ storage: AsyncStorage });
