import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  PBXNativeTarget,
  XcodeProject,
  type AnyBuildPhase,
} from '@bacons/xcode';
import { LINK_PREFIX } from '@rangebell/core';
import { IOS_DIRECTORY, readIosFile } from './support/paths';

const PLUGINS_DIRECTORY_SPEC = 13;

const { rootObject: project } = XcodeProject.open(
  path.join(IOS_DIRECTORY, 'Rangebell.xcodeproj/project.pbxproj'),
);
const targets = project.props.targets.filter(PBXNativeTarget.is);
const [app, widgets] = targets;

function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.join(IOS_DIRECTORY, directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(file => pattern.test(file))
    .map(file => path.join(directory, file))
    .sort();
}

function listPhaseFiles(phase: AnyBuildPhase): string[] {
  return phase.props.files.map(file => file.props.fileRef.getFullPath()).sort();
}

it('has an app target and a widget extension target', () => {
  expect(targets.map(({ props }) => [props.name, props.productType])).toEqual([
    ['Rangebell', 'com.apple.product-type.application'],
    ['RangebellWidgets', 'com.apple.product-type.app-extension'],
  ]);
});

it('takes the team, bundle id and app group from one xcconfig', () => {
  const { buildConfigurations } = project.props.buildConfigurationList.props;
  const expectedKeys = expect.arrayContaining([
    'DEVELOPMENT_TEAM',
    'APP_BUNDLE_IDENTIFIER',
    'APP_GROUP_IDENTIFIER',
  ]);

  const keys = buildConfigurations.map(configuration =>
    Object.keys(configuration.getBaseConfigurationSettings()),
  );

  expect(keys).toEqual([expectedKeys, expectedKeys]);
});

describe.each([
  { name: 'Rangebell', target: app, bundleId: '$(APP_BUNDLE_IDENTIFIER)' },
  {
    name: 'RangebellWidgets',
    target: widgets,
    bundleId: '$(APP_BUNDLE_IDENTIFIER).widgets',
  },
])('$name', ({ name, target, bundleId }) => {
  it('compiles exactly the sources in its directory', () => {
    expect(listPhaseFiles(target.getSourcesBuildPhase())).toEqual(
      listFiles(name, /\.(swift|mm)$/),
    );
  });

  it('bundles its assets and privacy manifest', () => {
    expect(listPhaseFiles(target.getResourcesBuildPhase())).toEqual(
      listFiles(name, /\.(xcassets|xcprivacy)$/),
    );
  });

  it('links WidgetCore', () => {
    const { files } = target.getFrameworksBuildPhase().props;

    expect(
      files.map(file => file.props.productRef?.props.productName),
    ).toContain('WidgetCore');
  });

  it('declares the privacy reason for app group defaults', () => {
    expect(readIosFile(`${name}/PrivacyInfo.xcprivacy`)).toContain('1C8F.1');
  });

  describe.each(target.props.buildConfigurationList.props.buildConfigurations)(
    '$props.name',
    configuration => {
      it("derives its bundle id from the app's", () => {
        expect(
          configuration.props.buildSettings.PRODUCT_BUNDLE_IDENTIFIER,
        ).toBe(bundleId);
      });

      it('is entitled to the app group that it opens', () => {
        expect(configuration.getInfoPlist().AppGroupIdentifier).toBe(
          '$(APP_GROUP_IDENTIFIER)',
        );
        expect(
          configuration.getEntitlements()[
            'com.apple.security.application-groups'
          ],
        ).toEqual(['$(APP_GROUP_IDENTIFIER)']);
      });
    },
  );
});

describe('the app', () => {
  const configuration = app.getDefaultConfiguration();

  it('is entitled to receive pushes', () => {
    expect(configuration.getEntitlements()).toHaveProperty('aps-environment');
  });

  it('registers the scheme of the links that core builds', () => {
    const [urlType] = configuration.getInfoPlist().CFBundleURLTypes;

    expect(`${urlType.CFBundleURLSchemes[0]}://`).toBe(LINK_PREFIX);
  });

  it('adopts the scene life cycle', () => {
    const { UISceneConfigurations } =
      configuration.getInfoPlist().UIApplicationSceneManifest;

    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });
});

describe('the extension', () => {
  const phases = app.props.buildPhases.map(phase => phase.props);
  const embedIndex = phases.findIndex(
    phase => phase.dstSubfolderSpec === PLUGINS_DIRECTORY_SPEC,
  );

  it('is a WidgetKit extension', () => {
    expect(
      widgets.getDefaultConfiguration().getInfoPlist().NSExtension,
    ).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  it('is built before the app', () => {
    expect(app.getDependencyForTarget(widgets)).toBeDefined();
  });

  it("is copied into the app's PlugIns directory", () => {
    const embeddedIds = phases[embedIndex].files.map(
      file => file.props.fileRef.uuid,
    );

    expect(embeddedIds).toEqual([widgets.props.productReference?.uuid]);
  });

  it('is embedded before the bundle script, which avoids a build cycle', () => {
    const laterPhaseNames = phases.slice(embedIndex).map(phase => phase.name);

    expect(laterPhaseNames).toContain('Bundle React Native code and images');
  });
});
