import { configureStore } from '@reduxjs/toolkit';

import feedback from './feedbackSlice';
import session from './sessionSlice';
import sync from './syncSlice';
import timeline from './timelineSlice';

export default configureStore({ reducer: { session, sync, timeline, feedback } });
