const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod, withProjectBuildGradle } = require('expo/config-plugins');

const DRAWABLE_DIRECTORY = 'app/src/main/res/drawable-xxxhdpi';

// Notifee registers this repository itself, but too late for the --configure-on-demand builds that
// Expo runs.
const MAVEN_REPOSITORY = `
allprojects {
  repositories {
    maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" }
  }
}
`;

function withMavenRepository(config) {
  return withProjectBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(MAVEN_REPOSITORY)) {
      mod.modResults.contents += MAVEN_REPOSITORY;
    }
    return mod;
  });
}

function withNotificationIcon(config, icon) {
  async function copyIcon(mod) {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const directory = path.join(platformProjectRoot, DRAWABLE_DIRECTORY);
    await mkdir(directory, { recursive: true });
    await copyFile(path.join(projectRoot, icon), path.join(directory, 'notification_icon.png'));
    return mod;
  }
  return withDangerousMod(config, ['android', copyIcon]);
}

/** Notifee has no config plugin. `icon` is the path of a white-on-transparent PNG. */
module.exports = function withNotifee(config, { icon }) {
  return withNotificationIcon(withMavenRepository(config), icon);
};
