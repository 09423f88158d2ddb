import { render, screen } from '@testing-library/react-native';
import { GLYPHS } from '../../scripts/lib/iconNames.cjs';
import Icon from '../../src/components/common/Icon';

test('an icon is one hidden Text with its glyph', async () => {
  await render(<Icon name="add" />);
  expect(screen.toJSON()).toMatchObject({ type: 'Text', children: [String.fromCodePoint(GLYPHS.add)] });
  expect(screen.queryByText(/./)).toBeNull();
});

test('an icon that was not shipped fails whichever test draws it', async () => {
  await expect(render(<Icon name="logo-tux" />)).rejects.toThrow('No icon "logo-tux"');
});
