import { readFileSync } from 'node:fs';
import { colors } from '../../mobile/src/theme/colors';
import { IOS_DIRECTORY, readIosFile } from './support/paths';

const PNG_COLOR_TYPE_RGB = 2;

it("gives the widgets the app's colors", () => {
  const declarations = readIosFile(
    'RangebellWidgets/Views/Theme.swift',
  ).matchAll(/let (\w+) = Color\(hex: 0x(\w+)\)/g);
  const widgetColors = Object.fromEntries(
    [...declarations].map(([, name, hex]) => [name, `#${hex}`]),
  );

  expect(widgetColors).toHaveProperty('accent');
  expect(colors).toMatchObject(widgetColors);
});

it('has a 1024-pixel icon without alpha, as the App Store requires', () => {
  const png = readFileSync(
    `${IOS_DIRECTORY}/Rangebell/Images.xcassets/AppIcon.appiconset/AppIcon.png`,
  );

  expect({
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png.readUInt8(25),
  }).toEqual({
    width: 1024,
    height: 1024,
    colorType: PNG_COLOR_TYPE_RGB,
  });
});
