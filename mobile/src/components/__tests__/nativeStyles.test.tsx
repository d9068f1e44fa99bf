import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { createTestApp } from '../../../test/testApp';

/** Removes the focus ring of the browser preview. */
const BROWSER_ONLY_CLASSES = ['outline-none'];

const nativeCss = execFileSync('npx', ['tailwindcss', '--input', 'global.css', '--no-autoprefixer'], {
  env: { ...process.env, NATIVEWIND_OS: 'native' },
  encoding: 'utf8',
  stdio: 'pipe',
});

function listLiteralClasses() {
  const source = globSync('src/**/*.tsx', { exclude: ['**/__tests__/**'] }).map((path) => readFileSync(path, 'utf8'));
  const attributes = [...source.join('\n').matchAll(/lassName=(?:"|\{`)([^"`$]*)/g)];
  return [...new Set(attributes.flatMap(([, classes]) => classes.match(/\S+/g) ?? []))];
}

it('compiles every literal class to a native style', () => {
  const { rules } = cssToReactNativeRuntime(nativeCss, { inlineRem: 16 });

  const unsupportedClasses = listLiteralClasses().filter((name) => !rules[name] || rules[name].warnings?.length);

  expect(unsupportedClasses).toEqual(BROWSER_ONLY_CLASSES);
});

describe('with the native NativeWind runtime', () => {
  beforeEach(async () => {
    setupAllComponents();
    registerCSS(nativeCss, { inlineRem: 16 });
    const app = await createTestApp();
    await app.launch('/settings');
  });

  it('merges classes with inline styles', async () => {
    expect(await screen.findByText('Phone number')).toHaveStyle({ fontFamily: 'Inter_500Medium', color: '#060707' });
  });

  it('styles a Pressable', async () => {
    expect(await screen.findByRole('button', { name: 'Back' })).toHaveStyle({ alignSelf: 'center' });
  });

  it('styles the text input of a sheet', async () => {
    await fireEvent.press(await screen.findByText('Phone number'));

    expect(await screen.findByDisplayValue('')).toHaveStyle({ fontSize: 16, minHeight: 52 });
  });
});
