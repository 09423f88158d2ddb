import axios from 'axios';

/** Axios's XHR adapter, since the global fetch cannot upload a file by its path. */
function transport(config) {
  // Both systems keep a disk cache under XHR. It could replay a sign-in page's redirect, or hold a request's key.
  config.headers.set('Cache-Control', 'no-store');
  return axios.getAdapter('xhr')(config);
}

export default {
  transport,
  // The system's refusal looks like any other network failure, so Setup has to name it as a possible cause.
  mayRefusePlainHttp: true,
};
