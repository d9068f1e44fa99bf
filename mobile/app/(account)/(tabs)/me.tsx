import { memo } from 'react';
import { MeScreen } from '../../../src/features/account/MeScreen';

// The router renders a preloaded route again when it is first selected.
export default memo(MeScreen);
