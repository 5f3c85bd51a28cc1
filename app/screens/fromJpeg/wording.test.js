import { listFrames } from './wording';

test('files are listed as runs of frame numbers, and a RAF counts with its JPEG', () => {
  const names = [
    'DSCF1002.JPG',
    'DSCF1000.JPG',
    'DSCF1001.RAF',
    'DSCF1001.JPG',
    'DSCF1040.JPG',
    'pier.jpg',
    '_DSF0007.HIF',
  ];
  expect(listFrames(names)).toBe('DSCF1000–1002, 1040, _DSF0007, pier.jpg');
});
