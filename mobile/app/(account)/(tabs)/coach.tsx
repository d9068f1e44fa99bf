import { memo } from 'react';
import { CoachScreen } from '../../../src/features/coach/CoachScreen';

// The router renders a preloaded route again when it is first selected.
export default memo(CoachScreen);
