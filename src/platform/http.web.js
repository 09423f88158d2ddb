import { REQUEST_TIMEOUT } from '../constants/timing';

export default {
  transport: 'xhr',
  /** A browser reports an answer that it may not read as no answer at all; this tells the two apart. */
  isAnswerHidden: (address) =>
    fetch(address, { mode: 'no-cors', credentials: 'omit', signal: AbortSignal.timeout(REQUEST_TIMEOUT) }).then(
      () => true,
      () => false,
    ),
};
