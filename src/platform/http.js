export default {
  // Axios's XHR adapter, since the global fetch cannot upload a file by its path.
  transport: 'xhr',
  // The system's refusal looks like any other network failure, so Setup has to name it as a possible cause.
  mayRefusePlainHttp: true,
};
