import claude from './claude';
import gemini from './gemini';

export const CLOUD_PROVIDERS = { gemini, claude };
