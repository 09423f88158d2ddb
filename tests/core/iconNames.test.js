import { findIcons } from '../../scripts/lib/iconNames.cjs';

test('an icon ships wherever its name is written', () => {
  const source = `<Icon name={on ? 'eye' : "eye-off"} />; const ROWS = [['star-outline', 'Stars']];`;
  expect(findIcons(source)).toEqual({ used: ['eye', 'eye-off', 'star-outline'], unknown: [] });
});

test('a file that builds outlined names ships both forms', () => {
  expect(findIcons("const ICONS = { Manage: 'grid' }; `${ICONS[tab]}-outline`").used).toEqual(['grid', 'grid-outline']);
});

test.each(['<Button icon="tarsh" />', "{ icon: 'tarsh' }", '<Icon\n  name="tarsh" />', "({ icon = 'tarsh' })"])(
  'a misspelt name is reported: %s',
  (source) => expect(findIcons(source).unknown).toEqual(['tarsh']),
);

test('a misspelt outlined name is reported anywhere, and a colour class is not', () => {
  expect(findIcons("on ? 'tarsh-outline' : 'bg-outline'").unknown).toEqual(['tarsh-outline']);
});
