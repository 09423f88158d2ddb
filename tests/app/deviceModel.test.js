import { Platform, TurboModuleRegistry } from 'react-native';

import { suggest } from '../../src/ai';
import deviceModel from '../../src/platform/deviceModel';

const AppleFoundationModels = { isAvailable: jest.fn(() => true), generateText: jest.fn() };
const EDIT = { text: 'Teh cat', edit: 'fix' };
const linkNativeModule = () => jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(AppleFoundationModels);

afterEach(() => jest.restoreAllMocks());

test('a build without the native module has no model', () => {
  expect(deviceModel.supports('text')).toBe(false);
});

test('only an iPhone with Apple Intelligence switched on has one, and only for text', () => {
  linkNativeModule();
  expect([deviceModel.supports('text'), deviceModel.supports('image')]).toEqual([Platform.OS === 'ios', false]);

  AppleFoundationModels.isAvailable.mockReturnValueOnce(false);
  expect(deviceModel.supports('text')).toBe(false);
});

if (Platform.OS === 'ios') {
  test('the passage is the last message, after the instructions', async () => {
    linkNativeModule();
    AppleFoundationModels.generateText.mockResolvedValueOnce([{ type: 'text', text: 'The cat' }]);

    expect(await suggest(deviceModel, EDIT)).toBe('The cat');
    expect(AppleFoundationModels.generateText.mock.lastCall[0]).toEqual([
      { role: 'system', content: expect.stringContaining('Correct spelling') },
      { role: 'user', content: 'Teh cat' },
    ]);
  });

  test("the system's reason for a refusal reaches the writer", async () => {
    linkNativeModule();
    AppleFoundationModels.generateText.mockRejectedValueOnce(new Error('Exceeded model context window size'));
    await expect(suggest(deviceModel, EDIT)).rejects.toThrow('could not do this. Exceeded model context window size');
  });
}
