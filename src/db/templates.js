import { defineTable } from './table';

/** Ghost has no post templates, so they live on the phone. `tags` is a list of `{ name }`. */
export const templates = defineTable('templates', { json: ['tags'] });
