import { buildLabel } from '../../../test/fixtures/labels';
import { buildLabelSheet } from './labelSheet';

test('the sheet has two symbols for each bottle', () => {
  expect(buildLabelSheet([buildLabel(), buildLabel()]).match(/<svg/g)).toHaveLength(4);
});

test('markup in a project name stays text', () => {
  expect(buildLabelSheet([buildLabel({}, '<b>Depot</b>')])).toContain('&lt;b&gt;Depot&lt;/b&gt;');
});
