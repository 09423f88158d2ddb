// Axios's XHR adapter, since the global fetch cannot upload a file by its path.
export default { transport: 'xhr' };
