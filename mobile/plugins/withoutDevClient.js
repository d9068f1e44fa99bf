const { createRunOncePlugin } = require('expo/config-plugins');

/**
 * Prebuild applies the expo-dev-client plugin whenever the package resolves, and npm hoists it from the dev workspace.
 * That plugin runs once per name, so registering the name first keeps its permission and URL scheme out.
 */
module.exports = createRunOncePlugin((config) => config, 'expo-dev-client');
