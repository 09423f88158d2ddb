import { screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Platform, processColor, StyleSheet } from 'react-native';
import { StyleSheet as CompiledStyles } from 'react-native-css-interop';
import 'react-native-css-interop/dist/runtime/components';
import { AppText, Button, Card, ThemeProvider } from '../../src/components/common';
import { accents, fonts, palettes } from '../../src/styles';
import { renderWithKit } from '../support/app/renderWithKit';

// A phone has no CSS: NativeWind compiles the classes and resolves the theme's variables as it draws.
// The other suites skip that step, and the browser takes another path, so it is checked here.

const COMPILE = `
  const css = require('node:child_process').execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css'], { stdio: 'pipe' });
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  console.log(JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 })));`;

let compiled;

beforeAll(() => {
  const env = { ...process.env, NATIVEWIND_OS: Platform.OS };
  compiled = JSON.parse(execFileSync(process.execPath, ['-e', COMPILE], { env }));
  CompiledStyles.registerCompiled(compiled);
});

const styleOf = (element) => StyleSheet.flatten(element.props.style);
const expectColor = (actual, hex) => expect(processColor(actual)).toBe(processColor(hex));

test('no class in the app uses a style that phones lack', () => {
  // Tailwind also takes plain words in the source, such as `filter`, for classes.
  const classes = Object.entries(compiled.rules).filter(([name]) => name.includes('-'));
  const unsupported = classes.filter(([, rule]) => rule.warnings?.length);
  expect(unsupported.map(([name]) => name)).toEqual([]);
});

test('text gets its font, size and colour', async () => {
  await renderWithKit(<AppText variant="strong">Hello</AppText>);
  const style = styleOf(screen.getByText('Hello'));
  expect(style).toMatchObject({ fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 });
  expectColor(style.color, palettes.light.ink);
});

test('colours follow a change of scheme and of accent', async () => {
  const themed = (scheme, accent) => (
    <ThemeProvider scheme={scheme} accent={accent}>
      <Card testID="card">
        <Button kind="accent" label="Go" compact />
      </Card>
    </ThemeProvider>
  );
  await renderWithKit(themed('light', 'amber'));
  expectColor(styleOf(screen.getByTestId('card')).backgroundColor, palettes.light.surface);

  await screen.rerender(themed('dark', 'mint'));
  expectColor(styleOf(screen.getByTestId('card')).backgroundColor, palettes.dark.surface);
  expectColor(styleOf(screen.getByRole('button')).backgroundColor, accents.mint.color);
  expect(styleOf(screen.getByRole('button')).minHeight).toBe(44);
});
