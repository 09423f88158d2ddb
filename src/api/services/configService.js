import ENDPOINTS from '../endpoints';

export const readConfig = async (client) => (await client.get(ENDPOINTS.CONFIG)).data.config ?? {};
