const withNotifee = require('./with-notifee');

async function applyGradleMod(contents) {
  const config = withNotifee({ name: 'Aplomb', slug: 'aplomb' });
  const result = await config.mods.android.projectBuildGradle({
    ...config,
    modRequest: {},
    modResults: { language: 'groovy', contents },
  });
  return result.modResults.contents;
}

describe('withNotifee', () => {
  it('adds the Maven repository once, however often prebuild runs', async () => {
    const contents = await applyGradleMod(await applyGradleMod('buildscript {}\n'));

    expect(contents.match(/android\/libs/g)).toHaveLength(1);
  });
});
