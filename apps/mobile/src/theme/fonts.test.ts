import resolveConfig from 'tailwindcss/resolveConfig';
import tailwindConfig from '../../tailwind.config';
import { fonts } from '.';

afterEach(() => jest.restoreAllMocks());

it('keeps the bundled fonts when NativeWind builds the styles of a phone', () => {
  jest.replaceProperty(process, 'env', { ...process.env, NATIVEWIND_OS: 'ios' });

  expect(resolveConfig(tailwindConfig).theme.fontFamily).toMatchObject(fonts);
});
