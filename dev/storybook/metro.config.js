process.env.STORYBOOK_DISABLE_TELEMETRY = 'true';

const { mergeConfig } = require('@react-native/metro-config');
const { withStorybook } = require('@storybook/react-native/metro/withStorybook');
const appConfig = require('../../metro.config');

// A debug build always requests index.bundle, so this server answers with Storybook's entry.
const config = mergeConfig(appConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(/(?<!storybook)\/index\.bundle/, '/dev/storybook/index.bundle'),
  },
});

module.exports = withStorybook(config, { configPath: __dirname, docTools: false });
