import { readFileSync } from 'node:fs';

import { buildWidgetTree } from 'react-native-android-widget/lib/commonjs/api/build-widget-tree';

import { androidWidget } from './android-widget';

const CARD = {
  title: 'Fronting now',
  headline: 'Ash, Bo',
  detail: 'Since 12:00',
  colors: ['#112233', '#445566'],
};
const flatten = (tree) => [tree, ...(tree.children ?? []).flatMap(flatten)];
const propsOf = (element, name) =>
  flatten(buildWidgetTree(element)).flatMap(({ props }) => props[name] ?? []);

test('it draws the card in light and dark, opens the app, and can be read aloud', () => {
  const { light, dark } = androidWidget(CARD, { height: 60 });
  expect(propsOf(light, 'text')).toEqual(['Fronting now', 'Ash, Bo', 'Since 12:00']);
  expect(propsOf(light, 'backgroundColor')).toEqual(['#FAF9FF', '#112233', '#445566']);
  expect(propsOf(dark, 'backgroundColor')[0]).toBe('#1E1B4B');
  expect(buildWidgetTree(light).props).toMatchObject({
    clickAction: 'OPEN_APP',
    accessibilityLabel: 'Fronting now, Ash, Bo, Since 12:00',
  });
});

test('a taller widget gives the names more lines', () => {
  expect(propsOf(androidWidget(CARD, { height: 60 }).light, 'maxLines')).toEqual([1, 1, 1]);
  expect(propsOf(androidWidget(CARD, { height: 180 }).light, 'maxLines')).toEqual([1, 3, 1]);
});

test('the file opts out of the React Compiler, which does not run under Jest', () => {
  expect(readFileSync(require.resolve('./android-widget'), 'utf8')).toMatch(/^'use no memo';$/m);
});
