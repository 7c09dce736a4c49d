const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod, withProjectBuildGradle } = require('expo/config-plugins');

// Notifee ships its core library in its npm package, and `expo run:android` does not find it by itself.
// Gradle asks Node for the path, because npm may hoist the package to the workspace root.
const MAVEN_REPOSITORY = `
def notifeePackageJson = providers.exec {
  workingDir(rootDir)
  commandLine("node", "--print", "require.resolve('@notifee/react-native/package.json')")
}.standardOutput.asText.get().trim()

allprojects {
  repositories {
    maven { url(new File(new File(notifeePackageJson).parentFile, "android/libs")) }
  }
}
`;

// Android draws only the alpha channel of a status bar icon. The shape is the logo's plumb bob.
const NOTIFICATION_ICON = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFFFF" android:pathData="M11,1h2v6l5,5l-6,11l-6,-11l5,-5z" />
</vector>
`;

// Only JavaScript names the icon, so resource shrinking would otherwise remove it.
const KEEP_RULE = `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
`;

function withMavenRepository(config) {
  return withProjectBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(MAVEN_REPOSITORY)) {
      gradleConfig.modResults.contents += MAVEN_REPOSITORY;
    }
    return gradleConfig;
  });
}

async function writeResource(platformProjectRoot, relativePath, contents) {
  const filePath = path.join(platformProjectRoot, 'app/src/main/res', relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, contents);
}

function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { platformProjectRoot } = androidConfig.modRequest;
      await writeResource(platformProjectRoot, 'drawable/ic_notification.xml', NOTIFICATION_ICON);
      await writeResource(platformProjectRoot, 'raw/notification_keep.xml', KEEP_RULE);
      return androidConfig;
    },
  ]);
}

module.exports = function withNotifee(config) {
  return withNotificationIcon(withMavenRepository(config));
};
