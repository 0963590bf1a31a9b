const {existsSync} = require('node:fs');
const {Launcher} = require('chrome-launcher');
const {chromium} = require('@playwright/test');

const systemBrowser = () => {
  try {
    return Launcher.getFirstInstallation();
  } catch (error) {
    if (error.code !== 'ERR_LAUNCHER_PATH_NOT_SET') {
      throw error;
    }
  }
};

/** The path of Chrome or Chromium, if there is one. */
const findBrowser = () =>
  systemBrowser() ?? [chromium.executablePath()].find(existsSync);

module.exports = {findBrowser};
