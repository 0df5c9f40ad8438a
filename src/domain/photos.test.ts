import {expect, test} from 'vitest';

import {resolvePhotoUrl} from './photos';

test("only a sample's photo is moved to the backend", () => {
  const resolve = url => resolvePhotoUrl(url, 'https://example.org/app');
  expect(resolve('https://sample.invalid/photos/1.jpg')).toBe(
    'https://example.org/app/photos/1.jpg',
  );
  const other = 'https://sample.invalid.example.com/1.jpg';
  expect(resolve(other)).toBe(other);
});
