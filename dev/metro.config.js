const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");
config.watchFolders.push(path.join(__dirname, "../client"), path.join(__dirname, "../assets"));

module.exports = config;
