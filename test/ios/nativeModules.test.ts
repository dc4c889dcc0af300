import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../mobile/package.json';
import { MOBILE_DIRECTORY, readIosFile } from './support/paths';

const { name: specName, ios } = codegenConfig;

function generateSpecHeader(): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'codegen-'));
  try {
    execFileSync(
      'npx',
      [
        'react-native',
        'codegen',
        '--platform',
        'ios',
        '--outputPath',
        outputDirectory,
      ],
      {
        cwd: MOBILE_DIRECTORY,
        stdio: 'pipe',
      },
    );
    return readFileSync(
      `${outputDirectory}/build/generated/ios/ReactCodegen/${specName}/${specName}.h`,
      'utf8',
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function findCaptures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(match => match[1]);
}

/** Turns "- (void)save:(NSString *)json url:(NSString *)url" into "save:url:". */
function listSelectors(source: string): string[] {
  return findCaptures(source, /^- \(.+?\)(\w[^;{]*)/gm).map(signature =>
    signature.replace(/:\([^)]+\)\w+\s*/g, ':').trim(),
  );
}

let specHeader: string;

beforeAll(() => {
  specHeader = generateSpecHeader();
});

function listGeneratedSelectors(declaration: string): string[] {
  const [body] = findCaptures(
    specHeader,
    new RegExp(`${declaration} (.*?)@end`, 'gs'),
  );
  return listSelectors(body);
}

it('registers a class for every spec', () => {
  expect(Object.keys(ios.modulesProvider)).toEqual(
    findCaptures(specHeader, /@protocol (\w+)Spec /g),
  );
});

describe.each(Object.entries(ios.modulesProvider))(
  '%s',
  (moduleName, className) => {
    const source = readIosFile(`Rangebell/Modules/${className}.mm`);

    it('is implemented under its registered names', () => {
      expect(source).toContain(`@implementation ${className}\n`);
      expect(source).toContain(`return @"${moduleName}";`);
      expect(source).toContain(`std::make_shared<${moduleName}SpecJSI>`);
    });

    it('implements every generated selector', () => {
      const expectedSelectors = listGeneratedSelectors(
        `@protocol ${moduleName}Spec`,
      );

      expect(expectedSelectors).not.toHaveLength(0);
      expect(listSelectors(source)).toEqual(
        expect.arrayContaining(expectedSelectors),
      );
    });

    it('emits exactly the generated events', () => {
      expect(findCaptures(source, /\[self (emit\w+:?)/g)).toEqual(
        listGeneratedSelectors(`@interface ${moduleName}SpecBase`).filter(
          selector => selector.startsWith('emit'),
        ),
      );
    });
  },
);
