const SAMPLE_ALT_TEXT = 'Sample alt text: a real model would describe this image here.';
const SAMPLE_EDIT = 'Sample edit: a real model would offer new wording for your passage here.';

/** Fixed text in the shape of the on-device model, for tests and the demo. */
export const sampleModel = {
  name: 'Sample text',
  supports: () => true,
  generate: async ({ image }) => (image ? SAMPLE_ALT_TEXT : SAMPLE_EDIT),
};
