import axios from 'axios';

const http = axios.getAdapter('http');

/** Real HTTP from Node, reporting where a request ended as a phone's XMLHttpRequest does. */
export async function httpTransport(config) {
  const response = await http({ ...config, proxy: false });
  return { ...response, request: { responseURL: response.request.res.responseUrl } };
}
