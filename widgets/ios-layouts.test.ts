import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { transformFileSync } from '@babel/core';
import { build, transform } from 'esbuild';

import { APP } from '@/constants/app';

import { toIosProps } from './ios-props';

const BUNDLE = join(dirname(require.resolve('expo-widgets/package.json')), 'bundle');
const CARD = {
  title: 'Fronting now',
  headline: 'Ash, Bo',
  detail: 'Since 12:00',
  colors: ['#112233', '#445566'],
};

/** The library's own runtime for the widget's process, with the stand-ins that its build uses. */
async function createWidgetRuntime() {
  const stubs = ({ onResolve, onLoad }) => {
    // As CommonJS, so that a name which a stub lacks is undefined, as it is under Metro.
    onLoad({ filter: /-stub\.ts$/ }, async ({ path }) => ({
      contents: (await transform(readFileSync(path), { loader: 'ts', format: 'cjs' })).code,
    }));
    onResolve({ filter: /^react-native[/-]/ }, () => ({ external: true }));
    onResolve(
      { filter: /^(expo|expo-modules-core|react|react-native|react\/jsx-runtime)$/ },
      ({ path }) => ({
        path: join(BUNDLE, `${path.replace('react/', '')}-stub.ts`),
      }),
    );
  };
  const { outputFiles } = await build({
    entryPoints: [join(BUNDLE, 'index.ts')],
    plugins: [{ name: 'stubs', setup: stubs }],
    bundle: true,
    write: false,
    format: 'cjs',
    jsx: 'automatic',
    tsconfigRaw: {},
    logLevel: 'silent',
  });
  const runtime = createContext({ require: () => ({}), __DEV__: false, process: { env: {} } });
  runInContext(outputFiles[0].text, runtime);
  return runtime;
}

/** The layouts as the text that a release build stores for that process. */
function compileLayouts() {
  const { code } = transformFileSync(join(__dirname, 'ios-layouts.tsx'), {
    presets: ['babel-preset-expo'],
    caller: {
      name: 'metro',
      bundler: 'metro',
      platform: 'ios',
      engine: 'hermes',
      isDev: false,
      supportsReactCompiler: true,
    },
  });
  const exports = {};
  new Function('exports', 'require', code)(exports, (name) =>
    name.startsWith('@babel') ? require(name) : {},
  );
  return exports;
}

let runtime;
beforeAll(async () => (runtime = await createWidgetRuntime()));
const { widgetLayout, activityLayout } = compileLayouts();

function draw(layout, props, environment) {
  runInContext(`globalThis.__expoWidgetLayout = ${layout}`, runtime);
  return JSON.parse(JSON.stringify(runtime.__expoWidgetRender(props, environment)));
}

const nodesIn = (node) => (node ? [node, ...[node.props.children].flat(2).flatMap(nodesIn)] : []);
const textsIn = (node) => nodesIn(node).flatMap(({ props }) => props.text || []);

test.each(['systemSmall', 'systemMedium', 'accessoryRectangular'])(
  'the %s widget draws the card',
  (widgetFamily) => {
    const tree = draw(widgetLayout, toIosProps(CARD), { widgetFamily, colorScheme: 'light' });
    expect(textsIn(tree)).toEqual(['Fronting now', 'Ash, Bo', 'Since 12:00']);
    // From iOS 17 a widget without this is not drawn at all.
    expect(tree.props.modifiers.map(({ $type }) => $type)).toContain('containerBackground');
  },
);

test('the widget has a dot for each fronter, and follows dark mode', () => {
  const tree = draw(widgetLayout, toIosProps(CARD), {
    widgetFamily: 'systemSmall',
    colorScheme: 'dark',
  });
  expect(nodesIn(tree).filter(({ type }) => type === 'CircleView')).toHaveLength(2);
  expect(JSON.stringify(tree.props.modifiers)).toContain('#1E1B4B');
});

test('the gallery’s placeholder, which has no props, shows only the app’s name', () => {
  expect(textsIn(draw(widgetLayout, {}, { widgetFamily: 'systemSmall' }))).toEqual([APP.name]);
});

test('the activity names the front on the lock screen, and nobody in the closed Dynamic Island', () => {
  const { banner, compactLeading, minimal } = draw(activityLayout, toIosProps(CARD), {
    colorScheme: 'light',
  });
  expect(textsIn(banner)).toEqual(['Fronting now', 'Ash, Bo', 'Since 12:00']);
  expect([compactLeading.type, minimal.type]).toEqual(['ImageView', 'ImageView']);
});
