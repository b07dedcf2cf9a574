import { fillOf, inkOn } from './color';

test('a mid-tone is deepened to carry white text; dark and light colours stay as they are', () => {
  expect([inkOn('#8b5cf6'), inkOn(fillOf('#8b5cf6'))]).toEqual(['#000000', '#ffffff']);
  expect(['#1e1b4b', '#f59e0b'].map(fillOf)).toEqual(['#1e1b4b', '#f59e0b']);
});
